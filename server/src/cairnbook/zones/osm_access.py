"""Reads the restrictions for pedestrians from an OSM object's access tags."""

import re
from collections.abc import Mapping
from typing import NamedTuple

ENTRY_TEXT_BY_VALUE = {
    "no": "No entry",
    "private": "No entry without the owner's permission",
    "permit": "Entry with a permit only",
    "discouraged": "Please stay out",
}
OFFROAD_TEXT_BY_VALUE = {"no": "Keep to the paths", "discouraged": "Please keep to the paths"}
# One `value @ condition` of a list; a semicolon inside parentheses belongs to the condition.
CONDITIONAL_VALUE = re.compile(r"(?P<value>\w+)\s*@\s*(?P<condition>(?:\([^)]*\)|[^;])+)")


class AccessRule(NamedTuple):
    """A restriction that applies always, or under `condition`."""

    text: str
    is_binding: bool
    condition: str | None

    def format_sentence(self) -> str:
        """Return the rule as text for the app's users."""
        return f"{self.text} ({self.condition})." if self.condition else f"{self.text}."


def read_access_rules(tags: Mapping[str, str]) -> list[AccessRule]:
    """Return the restrictions on entering the area and on leaving its paths. `foot` overrides `access`."""
    entry_value = tags.get("foot") or tags.get("access")
    entry_conditional = tags.get("foot:conditional") or tags.get("access:conditional")
    return [
        *_read_rules(entry_value, entry_conditional, ENTRY_TEXT_BY_VALUE),
        *_read_rules(
            tags.get("access:offroad"), tags.get("access:offroad:conditional"), OFFROAD_TEXT_BY_VALUE
        ),
    ]


def _read_rules(
    default_value: str | None, conditional: str | None, text_by_value: Mapping[str, str]
) -> list[AccessRule]:
    values: list[tuple[str, str | None]] = [(default_value or "", None)]
    values += [
        (value, condition.strip("() ")) for value, condition in CONDITIONAL_VALUE.findall(conditional or "")
    ]
    return [
        AccessRule(text_by_value[value], is_binding=value != "discouraged", condition=condition)
        for value, condition in values
        if value in text_by_value
    ]
