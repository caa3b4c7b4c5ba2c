"""The federal data model of wildlife rest zones, which the live layer and the bulk file share."""

import json
from dataclasses import astuple, dataclass

from shapely.geometry.base import BaseGeometry

from cairnbook.schemas import DataSource
from cairnbook.zones.building import ZoneAttributes, ZonePart
from cairnbook.zones.schemas import ZoneType

# The source has no English wording. Codes with R are binding; codes with E are recommendations.
RULE_BY_CODE = {
    "R10": "No entry.",
    "R20": "No entry, on foot or for winter sports.",
    **{f"R{number}": "Keep to the designated paths and routes." for number in range(30, 130, 10)},
    "R130": "No entry, except for the descent in the designated corridor.",
    **{f"R{number}": "Winter sports are banned or limited." for number in range(140, 180, 10)},
    **{f"E{number}": "Please stay out, or keep to the designated paths." for number in range(10, 60, 10)},
    "R900": "Special local rules apply.",
    "E900": "Special local recommendations apply.",
}
# The German word that every official wording with a leash rule contains.
LEASH_KEYWORD = "Leine"


@dataclass(frozen=True)
class RestZoneRecord:
    """One part of a rest zone. `object_number` is unique within `canton`."""

    canton: str
    object_number: str
    part_number: str
    name: str | None
    rule_code: str | None
    is_binding: bool | None
    period_text: str | None
    note: str | None
    german_rule: str | None = None
    url: str | None = None


def create_rest_zone_part(record: RestZoneRecord, geometry: BaseGeometry) -> ZonePart:
    """Convert `record`, so that equal zones have the same id whether they were fetched or imported."""
    attributes = ZoneAttributes(
        name=record.name,
        type=ZoneType.WILDLIFE_REST,
        rule=_describe_rule(record),
        is_binding=record.is_binding,
        source=DataSource.OFFICIAL_CH,
        url=record.url,
        period_text=record.period_text,
    )
    # Part numbers are not unique, and zones with different attributes must not get the same id.
    part_key = json.dumps([record.part_number.rpartition(".")[2], *astuple(attributes)])
    return ZonePart(f"wildlife-rest/{record.canton}-{record.object_number}", part_key, attributes, geometry)


def _describe_rule(record: RestZoneRecord) -> str | None:
    sentences = [RULE_BY_CODE.get(record.rule_code or "", record.german_rule)]
    if record.german_rule and LEASH_KEYWORD in record.german_rule:
        sentences.append("Keep dogs on a lead.")
    if record.note and record.note != record.german_rule:
        sentences.append(f"Official note: {record.note}")
    return " ".join(filter(None, sentences)) or None
