"""Pydantic field types for the values of Swiss geodata."""

from typing import Annotated, Any

from pydantic import AfterValidator, PlainValidator
from shapely.errors import ShapelyError
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

# ArcGIS exports write a missing value as this text.
NULL_TEXT = "<Null>"


def clean_text(text: str | None) -> str | None:
    """Collapse whitespace, and return None for a blank or missing value."""
    cleaned = " ".join((text or "").split())
    return None if cleaned in ("", NULL_TEXT) else cleaned


def parse_geometry(value: dict[str, Any]) -> BaseGeometry:
    """Convert a GeoJSON geometry, or raise the ValueError that Pydantic reports."""
    try:
        return shape(value)
    except (ShapelyError, AttributeError, LookupError, TypeError) as error:
        raise ValueError("not a GeoJSON geometry") from error


OptionalText = Annotated[str | None, AfterValidator(clean_text)]
GeoJsonGeometry = Annotated[BaseGeometry, PlainValidator(parse_geometry)]
