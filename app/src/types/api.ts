import type { components } from "./api-schema";

type Schemas = components["schemas"];

export type ApiErrorBody = Schemas["RouteErrorBody"];
export type ChallengingSegment = Schemas["ChallengingSegment"];
export type Grade = Schemas["Grade"];
export type PathGrade = Schemas["PathGrade"];
export type Poi = Schemas["Poi"];
export type PoiKind = Schemas["PoiKind"];
export type Report = Schemas["Report"];
export type ReportsResponse = Schemas["ReportsResponse"];
export type RestrictionZone = Schemas["RestrictionZone"];
export type RouteRequest = Schemas["RouteRequest"];
export type RouteResponse = Schemas["RouteResponse"];
export type SourceStatus = Schemas["SourceStatus"];
export type WeatherForecast = Schemas["WeatherResponse"];
export type WeatherHour = Schemas["WeatherHour"];
export type ZoneType = Schemas["ZoneType"];
