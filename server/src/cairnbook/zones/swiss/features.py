"""The features of geo.admin.ch's identify service, and the properties of each layer."""

from pydantic import AliasChoices, BaseModel, Field
from shapely.geometry.base import BaseGeometry

from cairnbook.zones.swiss.fields import GeoJsonGeometry, OptionalText


class MissingGeometryError(Exception):
    """A feature may be a restriction, but the response does not say where it applies."""


class Feature(BaseModel):
    """A result of the identify service. Without geometry, its properties are named `attributes`."""

    id: int | str
    layer_id: str | None = Field(None, alias="layerBodId")
    geometry: GeoJsonGeometry | None = None
    properties: dict[str, object] = Field(validation_alias=AliasChoices("properties", "attributes"))

    def require_geometry(self) -> BaseGeometry:
        """Return `geometry`, or raise MissingGeometryError if it is absent or empty."""
        if self.geometry is None or self.geometry.is_empty:
            raise MissingGeometryError
        return self.geometry


class RestZoneProperties(BaseModel):
    """Properties of a wildlife rest zone."""

    wrz_name: OptionalText
    kanton: str
    bestimmung: OptionalText
    best_de: OptionalText
    schutzs_de: OptionalText
    schutzzeit: OptionalText
    zusatzinformation: OptionalText = None
    url_kanton: OptionalText = None


class GameReserveProperties(BaseModel):
    """Properties of a federal game reserve."""

    objektnummer: int | str
    gebietsname: OptionalText
    typ_de: OptionalText
    refobjblatt: OptionalText = None


class ParkProperties(BaseModel):
    """Properties of a park of national importance."""

    name: OptionalText
    kategorie: OptionalText


class ShootingProperties(BaseModel):
    """Properties of a danger zone. The lists are parallel, and null when there is no notice."""

    belplan_id: str
    bezeichnung: OptionalText
    url_en: OptionalText = None
    belegungsdatum: list[str] | None
    zeit_von: list[OptionalText] | None
    zeit_bis: list[OptionalText] | None
    kein_schiessen: list[bool | None] | None


class ClosureProperties(BaseModel):
    """Properties of a closed trail or its detour."""

    sperrungen_type: str
    title_de: OptionalText
    title_en: OptionalText = None
    abstract_de: OptionalText
    abstract_en: OptionalText = None
    duration_de: OptionalText
    duration_en: OptionalText = None
    url1_link_de: OptionalText = None
    url1_link_en: OptionalText = None
