from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cairnbook.zones.periods import ValidityPeriod, parse_validity_period


def parse_seasons(text):
    return [(season.start, season.end) for season in parse_validity_period(text).seasons]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("20.12. - 30.04.", ("12-20", "04-30")),
        ("1.1.-31.3", ("01-01", "03-31")),
        ("Betretungsverbot vom 1. Dezember bis 20. März", ("12-01", "03-20")),
        ("Anfang April bis Mitte Juli", ("04-01", "07-15")),
        ("du 1er décembre au 15 août", ("12-01", "08-15")),
        ("De mi-novembre à fin février", ("11-15", "02-29")),
        ("d’avril à juin", ("04-01", "06-30")),
        ("dal 1° dicembre al 30 aprile", ("12-01", "04-30")),
        ("from 15 December to 1st May", ("12-15", "05-01")),
        ("Dec 15-Apr 30", ("12-15", "04-30")),
        ("Sep-Mar", ("09-01", "03-31")),
        ("Aug 10-Jan", ("08-10", "01-31")),
        ("Sep", ("09-01", "09-30")),
    ],
)
def test_reads_an_annual_season(text, expected):
    assert parse_seasons(text) == [expected]


@pytest.mark.parametrize("separator", [" / ", ", ", ";", " und "])
def test_reads_several_seasons(separator):
    text = f"1.12. - 31.3.{separator}15.5. - 15.7."

    assert parse_seasons(text) == [("12-01", "03-31"), ("05-15", "07-15")]


@pytest.mark.parametrize(
    ("text", "valid_from", "valid_to"),
    [
        ("05.08.2031 –  30.10.2031", date(2031, 8, 5), date(2031, 10, 30)),
        ("2030 Aug 14-2031 Mar 10", date(2030, 8, 14), date(2031, 3, 10)),
        ("voraussichtlich bis 30.06.2031", None, date(2031, 6, 30)),
        ("Expected to last until 30 June 2031", None, date(2031, 6, 30)),
        ("jusqu'à fin février 2031", None, date(2031, 2, 28)),
        ("scheduled until the end of 2031", None, date(2031, 12, 31)),
    ],
)
def test_reads_a_dated_range(text, valid_from, valid_to):
    assert parse_validity_period(text) == ValidityPeriod(valid_from, valid_to)


@pytest.mark.parametrize(
    "text",
    [
        None,
        "-",
        "bei Schnee",
        "01.11. bis Ostern",
        "until further notice",
        "bis 30.04.",
        "Mo-Fr",
        "ganzjährig ausser 01.07. - 31.08.",
        "01.12. - 30.04. oder bis zur Schneeschmelze",
        "01.12. - 30.04. und bei Schnee",
        "31.02. - 30.04.",
        "01.13. - 30.04.",
        "30.10.2031 - 05.08.2031",
    ],
)
def test_text_without_definite_dates_is_always_valid(text):
    assert parse_validity_period(text) == ValidityPeriod()


@given(st.dates(), st.dates())
def test_reads_any_numeric_season(start, end):
    assert parse_seasons(f"{start:%d.%m.} - {end:%d.%m.}") == [(f"{start:%m-%d}", f"{end:%m-%d}")]
