"""The steps of an import, in order.

A step replaces the region's data with what the context's extract holds. Deleting a region runs the same
steps on an empty extract.
"""

from collections.abc import Callable

from cairnbook.osm.context import ImportContext
from cairnbook.pois.importer import import_pois
from cairnbook.routing.importer import import_routing_graph
from cairnbook.tiles.contours import import_contours
from cairnbook.tiles.features import import_map_features
from cairnbook.zones.importer import import_osm_zones

# Each item is a progress label and the step's function.
IMPORT_STEPS: list[tuple[str, Callable[[ImportContext], None]]] = [
    ("Routing graph", import_routing_graph),
    ("Map features", import_map_features),
    ("Contours", import_contours),
    ("POIs", import_pois),
    ("Zones", import_osm_zones),
]
