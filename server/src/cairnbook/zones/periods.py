"""Reads the period of a restriction from German, French, Italian, English and OSM date text.

A text is read only if the grammar accounts for all of it. One unknown word, such as "ausser" or
"Ostern", can change what the dates mean, and a zone must never be reported as open by mistake.
"""

import calendar
import re
import unicodedata
from datetime import date
from typing import NamedTuple

from cairnbook.zones.schemas import Season

LEAP_YEAR = 2000
MID_MONTH_DAY = 15

# All words are lower case and without accents, as `_normalize_text` returns them.
MONTH_NAMES = [
    "jan januar janner janvier gennaio january",
    "feb februar fevrier febbraio february",
    "mar marz maerz mars marzo march",
    "apr april avril aprile",
    "may mai maggio",
    "jun juni juin giugno june",
    "jul juli juillet luglio july",
    "aug august aout agosto",
    "sep sept september septembre settembre",
    "oct okt oktober octobre ottobre october",
    "nov november novembre",
    "dec dez dezember decembre dicembre december",
]
MONTH_BY_NAME = {name: month for month, names in enumerate(MONTH_NAMES, 1) for name in names.split()}

DAY = r"(?P<day>\d{1,2})"
MONTH_NAME = rf"(?P<month>{'|'.join(MONTH_BY_NAME)})\.?"
YEAR = r"(?P<year>\d{4})"
END_OF = r"(?P<end>ende|fin|fine|(?:the )?end of)"
MIDDLE_OF = r"(?P<middle>mitte|mi|meta|mid)"
START_OF = r"(?P<start>anfang|debut|inizio|early|(?:the )?beginning of)"
DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{DAY}\. ?(?P<month>\d{{1,2}})(?:\.|\. ?{YEAR})?",  # 20.12. and 25.08.2026
        rf"{DAY}(?:\.|er|°|st|nd|rd|th)? ?{MONTH_NAME}(?: {YEAR})?",  # 15. dezember and 31 july 2027
        rf"(?:{YEAR} )?{MONTH_NAME}(?: {DAY})?",  # OSM: dec 15, 2014 aug 14 and sep
        rf"(?:(?:{START_OF}|{MIDDLE_OF}|{END_OF})[ -])?{MONTH_NAME}(?: {YEAR})?",  # mi-juillet
        rf"{END_OF} {YEAR}",  # ende 2028
    )
]

UNTIL = r"(?:bis(?: zum)?|jusqu'(?:au|a|en)|fino al?|au|al?|to|until)"
INTRODUCTION = re.compile(
    r"^(?:(?:betretungsverbot|zutrittsverbot|gesperrt|geplant|voraussichtlich|ferme|prevu|probablement"
    r"|chiuso|previsto|presumibilmente|closed|scheduled|expected(?: to last)?):? )?"
    r"(?:(?:vom|von|du|de|dal?|from) |d')?"
)
CLAUSE_SEPARATOR = re.compile(r" ?[/;,] ?| (?:und|et|e|and) ")
RANGE_SEPARATOR = re.compile(rf" ?- ?| {UNTIL} ")
OPEN_START = re.compile(rf"{UNTIL} (?P<end>.+)")


class ValidityPeriod(NamedTuple):
    """The limits of a zone's validity. The default has none: the zone is always valid."""

    valid_from: date | None = None
    valid_to: date | None = None
    seasons: tuple[Season, ...] = ()


class PartialDate(NamedTuple):
    """An existing calendar day, with or without a year."""

    year: int | None
    month: int
    day: int

    def format_month_day(self) -> str:
        """Return MM-DD."""
        return f"{self.month:02}-{self.day:02}"


def parse_validity_period(text: str | None) -> ValidityPeriod:
    """Read one dated range or any number of annual seasons. Any other text is always valid."""
    periods = [_parse_clause(clause) for clause in CLAUSE_SEPARATOR.split(_normalize_text(text or ""))]
    if len(periods) == 1:
        return periods[0]
    if all(period.seasons for period in periods):
        return ValidityPeriod(seasons=tuple(season for period in periods for season in period.seasons))
    return ValidityPeriod()


def _normalize_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.lower())
    unaccented = "".join(character for character in decomposed if not unicodedata.combining(character))
    return " ".join(unaccented.translate(str.maketrans("–—’", "--'")).split())


def _parse_clause(clause: str) -> ValidityPeriod:
    dates_text = INTRODUCTION.sub("", clause)
    if match := OPEN_START.fullmatch(dates_text):
        end = _parse_date(match["end"], is_range_end=True)
        return ValidityPeriod(valid_to=date(end.year, end.month, end.day) if end and end.year else None)
    # A hyphen also occurs inside a date ("mi-juillet"), so every separator is tried.
    candidates = [
        (dates_text[: separator.start()], dates_text[separator.end() :])
        for separator in RANGE_SEPARATOR.finditer(dates_text)
    ]
    if clause in MONTH_BY_NAME:
        candidates.append((clause, clause))
    for start_text, end_text in candidates:
        start, end = _parse_date(start_text, is_range_end=False), _parse_date(end_text, is_range_end=True)
        if start and end:
            return _create_period(start, end)
    return ValidityPeriod()


def _create_period(start: PartialDate, end: PartialDate) -> ValidityPeriod:
    if start.year is None and end.year is None:
        return ValidityPeriod(seasons=(Season(start=start.format_month_day(), end=end.format_month_day()),))
    if start.year and end.year and start <= end:
        return ValidityPeriod(date(start.year, start.month, start.day), date(end.year, end.month, end.day))
    return ValidityPeriod()


def _parse_date(text: str, *, is_range_end: bool) -> PartialDate | None:
    match = next(filter(None, (pattern.fullmatch(text) for pattern in DATE_PATTERNS)), None)
    if match is None:
        return None
    fields = {name: value for name, value in match.groupdict().items() if value}
    year = int(fields["year"]) if "year" in fields else None
    month_text = fields.get("month", "december")
    month = MONTH_BY_NAME.get(month_text) or int(month_text)
    if not 1 <= month <= 12:
        return None
    _, day_count = calendar.monthrange(year or LEAP_YEAR, month)
    day = _resolve_day(fields, day_count, is_range_end=is_range_end)
    return PartialDate(year, month, day) if 1 <= day <= day_count else None


def _resolve_day(fields: dict[str, str], day_count: int, *, is_range_end: bool) -> int:
    if "day" in fields:
        return int(fields["day"])
    if "start" in fields:
        return 1
    if "middle" in fields:
        return MID_MONTH_DAY
    return day_count if "end" in fields or is_range_end else 1
