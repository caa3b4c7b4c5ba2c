"""Tag filters, which select the same OSM objects in an extract and on Overpass."""

from collections.abc import Iterable, Mapping

from cairnbook.osm.extract import ANY_VALUE, TagSelector

TagFilter = Mapping[str, set[str] | None]
"""Matches objects that have every key, with one of its values or ANY_VALUE. The rarest key comes first."""


def matches_any_filter(tags: Mapping[str, str], filters: Iterable[TagFilter]) -> bool:
    """Return whether `tags` match at least one of `filters`."""
    return any(
        all(key in tags and (values is None or tags[key] in values) for key, values in tag_filter.items())
        for tag_filter in filters
    )


def create_tag_selector(filters: Iterable[TagFilter]) -> TagSelector:
    """Create an extract selector that passes at least the matches of `filters`."""
    selector: dict[str, set[str] | None] = {}
    for tag_filter in filters:
        key, values = next(iter(tag_filter.items()))
        previous_values = selector.get(key, set())
        selector[key] = ANY_VALUE if values is None or previous_values is None else previous_values | values
    return selector
