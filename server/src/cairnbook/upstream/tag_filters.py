"""Tag filters, which select the same OSM objects in an extract and on Overpass."""

from collections import defaultdict
from collections.abc import Iterable, Mapping

from cairnbook.osm.extract import TagSelector

TagFilter = Mapping[str, set[str]]
"""Matches the objects that have every key with one of its values. The most selective key comes first."""


def matches_any_filter(tags: Mapping[str, str], filters: Iterable[TagFilter]) -> bool:
    """Return whether `tags` match at least one of `filters`."""
    return any(all(tags.get(key) in values for key, values in tag_filter.items()) for tag_filter in filters)


def create_tag_selector(filters: Iterable[TagFilter]) -> TagSelector:
    """Create an extract selector that passes at least the matches of `filters`."""
    selector: dict[str, set[str]] = defaultdict(set)
    for tag_filter in filters:
        first_key = next(iter(tag_filter))
        selector[first_key] |= tag_filter[first_key]
    return dict(selector)
