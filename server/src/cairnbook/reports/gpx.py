"""A report's track, and its serialization as GPX 1.1."""

import re
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from xml.etree.ElementTree import Element, SubElement, tostring

GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1"
# XML 1.0 cannot represent these characters, and ElementTree would write them unescaped.
INVALID_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


class TrackPoint(NamedTuple):
    """A WGS 84 position with an optional elevation in metres and an optional time in UTC."""

    lat: float
    lon: float
    ele_m: float | None = None
    time: datetime | None = None


@dataclass(frozen=True)
class ReportTrack:
    """The track of a report, with what its licence requires as attribution."""

    title: str
    url: str
    author: str | None
    license_url: str | None
    segments: list[list[TrackPoint]]


def serialize_gpx(track: ReportTrack) -> bytes:
    """Return `track` as a UTF-8 GPX document."""
    root = Element("gpx", version="1.1", creator="Cairnbook", xmlns=GPX_NAMESPACE)
    _append_metadata(root, track)
    track_element = SubElement(root, "trk")
    _append_text(track_element, "name", track.title)
    for segment in track.segments:
        segment_element = SubElement(track_element, "trkseg")
        for point in segment:
            _append_point(segment_element, point)
    document: bytes = tostring(root, encoding="utf-8", xml_declaration=True)
    return document


def _append_metadata(root: Element, track: ReportTrack) -> None:
    metadata = SubElement(root, "metadata")
    _append_text(metadata, "name", track.title)
    if track.author:
        _append_text(SubElement(metadata, "author"), "name", track.author)
    if track.license_url:
        copyright_holder = INVALID_XML_CHARACTERS.sub("", track.author or track.url)
        _append_text(SubElement(metadata, "copyright", author=copyright_holder), "license", track.license_url)
    SubElement(metadata, "link", href=track.url)


def _append_point(segment_element: Element, point: TrackPoint) -> None:
    element = SubElement(segment_element, "trkpt", lat=f"{point.lat:.6f}", lon=f"{point.lon:.6f}")
    if point.ele_m is not None:
        _append_text(element, "ele", f"{point.ele_m:.1f}")
    if point.time is not None:
        _append_text(element, "time", f"{point.time:%Y-%m-%dT%H:%M:%SZ}")


def _append_text(parent: Element, tag: str, text: str) -> None:
    SubElement(parent, tag).text = INVALID_XML_CHARACTERS.sub("", text)
