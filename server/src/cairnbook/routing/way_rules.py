"""Derives access, grade and cost from OpenStreetMap tags. docs/routing.md lists the rules."""

import re
from collections.abc import Mapping

import numpy as np

from cairnbook.arrays import FloatArray

Tags = Mapping[str, str]

# A cost of 1 is one flat metre on a marked path. Values of `highway` that are not listed are not walkable.
HIGHWAY_COST_FACTORS = {
    "path": 1.0,
    "footway": 1.0,
    "steps": 1.0,
    "pedestrian": 1.0,
    "platform": 1.0,
    "track": 1.1,
    "bridleway": 1.1,
    "living_street": 1.1,
    "cycleway": 1.2,
    "service": 1.2,
    "residential": 1.2,
    "unclassified": 1.3,
    "road": 1.3,
    "tertiary": 1.6,
    "tertiary_link": 1.6,
    "secondary": 2.0,
    "secondary_link": 2.0,
    "primary": 3.0,
    "primary_link": 3.0,
    "trunk": 5.0,
    "trunk_link": 5.0,
}
MAX_SIDEWALK_COST_FACTOR = 1.3
UNMARKED_COST_FACTOR = 1.4
GRADE_COST_FACTORS = {3: 1.1, 4: 1.3, 5: 1.6, 6: 2.0}
VISIBILITY_COST_FACTORS = {"bad": 1.7, "horrible": 2.2, "no": 2.5}
ASCENT_COST_PER_METRE = 4.0
DESCENT_COST_PER_METRE = 1.0

CLOSED_ACCESS_VALUES = {"no", "private", "military", "permit", "use_sidepath", "emergency"}
LOCKABLE_BARRIERS = {"gate", "door", "wicket_gate", "sliding_gate", "turnstile", "full-height_turnstile"}
SIDEWALK_VALUES = {"yes", "both", "left", "right"}

SAC_SCALE_GRADES = {
    "strolling": 1,
    "hiking": 1,
    "mountain_hiking": 2,
    "demanding_mountain_hiking": 3,
    "alpine_hiking": 4,
    "demanding_alpine_hiking": 5,
    "difficult_alpine_hiking": 6,
} | {f"t{grade}": grade for grade in range(1, 7)}
# Mappers use these values of `highway` for mountain paths too.
TRAIL_HIGHWAYS = {"path", "footway", "steps", "bridleway"}
URBAN_FOOTWAYS = {"sidewalk", "crossing", "traffic_island", "access_aisle"}
PAVED_SURFACES = {"paved", "asphalt", "concrete", "concrete:plates", "paving_stones", "sett"}


def is_walkable(tags: Tags) -> bool:
    """Return whether a route may use the way."""
    return (
        tags.get("highway") in HIGHWAY_COST_FACTORS
        and "via_ferrata_scale" not in tags
        and not is_closed_to_pedestrians(tags)
    )


def is_closed_to_pedestrians(tags: Tags) -> bool:
    """Return whether the most specific access tag of a way or barrier excludes pedestrians."""
    general_access = "no" if tags.get("motorroad") == "yes" else tags.get("access")
    return tags.get("foot", general_access) in CLOSED_ACCESS_VALUES


def is_off_ground(tags: Tags) -> bool:
    """Return whether the way is a bridge or a tunnel, whose elevation the DEM does not give."""
    return tags.get("bridge", "no") != "no" or tags.get("tunnel", "no") != "no"


def parse_grade(tags: Tags) -> int | None:
    """Return the grade from 1 to 6, or None for a possible mountain path of unknown grade."""
    if "sac_scale" in tags:
        return _parse_sac_scale(tags["sac_scale"])
    is_built_up = tags.get("footway") in URBAN_FOOTWAYS or tags.get("surface") in PAVED_SURFACES
    return 1 if is_built_up or tags["highway"] not in TRAIL_HIGHWAYS else None


def calculate_cost_factor(tags: Tags, *, is_marked: bool) -> float:
    """Return the cost of one flat metre. `is_marked`: the way belongs to a hiking route relation."""
    factor = HIGHWAY_COST_FACTORS[tags["highway"]]
    if tags.get("sidewalk") in SIDEWALK_VALUES:
        factor = min(factor, MAX_SIDEWALK_COST_FACTOR)
    factor *= GRADE_COST_FACTORS.get(parse_grade(tags) or 0, 1)
    factor *= VISIBILITY_COST_FACTORS.get(tags.get("trail_visibility", ""), 1)
    return factor if is_marked else factor * UNMARKED_COST_FACTOR


def calculate_segment_costs(
    lengths_m: FloatArray, rises_m: FloatArray, cost_factors: FloatArray
) -> FloatArray:
    """Return the cost of line segments. A descent has a negative rise; NaN counts as flat."""
    ascents_m, descents_m = np.fmax(rises_m, 0), np.fmax(-rises_m, 0)
    costs: FloatArray = (
        lengths_m * cost_factors + ASCENT_COST_PER_METRE * ascents_m + DESCENT_COST_PER_METRE * descents_m
    )
    return costs


def _parse_sac_scale(value: str) -> int | None:
    """Return the hardest grade of a value such as `alpine_hiking`, `T3+` or `hiking;mountain hiking`."""
    names = [re.sub(r"\s+", "_", name.strip()) for name in re.findall(r"\w[\w\s]*", value.lower())]
    grade = max((SAC_SCALE_GRADES[name] for name in names if name in SAC_SCALE_GRADES), default=None)
    has_unknown_name = any(name not in SAC_SCALE_GRADES for name in names)
    return None if grade == 1 and has_unknown_name else grade
