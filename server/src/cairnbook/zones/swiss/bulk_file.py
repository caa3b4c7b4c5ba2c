"""Reads the federal bulk download of wildlife rest zones, converted to GeoJSON."""

import json
from pathlib import Path

import shapely
from pydantic import AliasPath, BaseModel, ConfigDict, Field, ValidationError
from rasterio.crs import CRS
from rasterio.errors import CRSError
from rasterio.warp import transform_geom
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from cairnbook.bounding_box import BoundingBox
from cairnbook.errors import OperatorError
from cairnbook.zones.building import merge_parts
from cairnbook.zones.schemas import RestrictionZone
from cairnbook.zones.swiss.fields import GeoJsonGeometry, OptionalText
from cairnbook.zones.swiss.rest_zones import RestZoneRecord, create_rest_zone_part

IS_BINDING_BY_STATUS = {"S10": True, "S20": False}


class BulkProperties(BaseModel):
    """Properties of one part of a zone."""

    model_config = ConfigDict(coerce_numbers_to_str=True)

    canton: str = Field(alias="Kanton")
    object_number: int = Field(alias="ObjNummer")
    part_number: str = Field(alias="TeilObjNummer")
    name: OptionalText = Field(alias="Name")
    status: OptionalText = Field(alias="Schutzstatus")
    rule_code: OptionalText = Field(alias="Bestimmungen")
    period_text: OptionalText = Field(alias="Schutzzeit")
    cantonal_rule: OptionalText = Field(None, alias="Bestimmungen_Kt")
    note: OptionalText = Field(None, alias="Zusatzinformation")
    url: OptionalText = Field(None, alias="RefKanton")


class BulkFeature(BaseModel):
    """One part of a zone."""

    properties: BulkProperties
    geometry: GeoJsonGeometry


class BulkFile(BaseModel):
    """A FeatureCollection. GDAL and QGIS write `crs` when they keep the Swiss projection."""

    features: list[BulkFeature]
    crs_name: str = Field("EPSG:4326", validation_alias=AliasPath("crs", "properties", "name"))


def read_bulk_file(path: Path) -> list[RestrictionZone]:
    """Return the file's zones with their parts merged, or raise an OperatorError that names the fault."""
    bulk_file = _parse_file(path)
    geometries = _convert_to_wgs84(path, bulk_file)
    zones = merge_parts(
        create_rest_zone_part(_create_record(feature.properties), geometry)
        for feature, geometry in zip(bulk_file.features, geometries, strict=True)
    )
    if not zones:
        raise OperatorError(f"{path} holds no polygon.")
    if not BoundingBox(*shapely.total_bounds(geometries)).is_valid():
        raise OperatorError(
            f"{path} has no `crs` and its coordinates are not degrees: export it as EPSG:4326."
        )
    return zones


def _parse_file(path: Path) -> BulkFile:
    try:
        return BulkFile.model_validate(json.loads(path.read_bytes()))
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        raise OperatorError(
            f"{path} is not a GeoJSON file of wildlife rest zones ({location}: {first_error['msg']})."
        ) from error
    except (OSError, ValueError) as error:
        raise OperatorError(f"{path} is not a readable JSON file ({error}).") from error


def _convert_to_wgs84(path: Path, bulk_file: BulkFile) -> list[BaseGeometry]:
    try:
        crs = CRS.from_string(bulk_file.crs_name)
    except CRSError as error:
        raise OperatorError(f"{path} has the unknown `crs` {bulk_file.crs_name!r}.") from error
    geometries = [feature.geometry for feature in bulk_file.features]
    if crs.is_geographic:
        return geometries
    return [shape(geometry) for geometry in transform_geom(crs, "EPSG:4326", geometries)]


def _create_record(properties: BulkProperties) -> RestZoneRecord:
    return RestZoneRecord(
        canton=properties.canton,
        object_number=str(properties.object_number),
        part_number=properties.part_number,
        name=properties.name,
        rule_code=properties.rule_code,
        is_binding=IS_BINDING_BY_STATUS.get(properties.status or ""),
        period_text=properties.period_text,
        note="; ".join(filter(None, (properties.cantonal_rule, properties.note))) or None,
        url=properties.url,
    )
