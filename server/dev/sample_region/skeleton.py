"""The ridge and valley lines from which the terrain is interpolated."""

from itertools import pairwise

import numpy as np

from dev.sample_region.grid import FloatArray, displace_midpoints
from dev.sample_region.places import PLACES, get_position

# A key of PLACES, or x, y and elevation in metres.
Vertex = str | tuple[float, float, float]

RIVER_NAME = "Larch River"

# fmt: off
RIDGES: list[list[Vertex]] = [
    [
        (1500, 0, 1880), "isolatedPeak", (950, 2850, 2050), "westPeak", "westSaddle", "alpinePeak",
        (2150, 7950, 2600), "highestPeak", (4350, 9250, 2880), "hardPeak", "northSaddle", "eastPeak",
        "eastSaddle", "restZonePeak", (6500, 2300, 1990), (6100, 1200, 2080), (6400, 0, 1760),
    ],
    ["westPeak", (2050, 3720, 1765), "easyPeak"],
    ["alpinePeak", (2450, 6000, 2210)],
    ["westPeak", (2050, 4800, 2050), "viewpoint"],
    ["eastPeak", (5300, 5550, 2290), (4650, 5150, 1950)],
    ["hardPeak", (4800, 7800, 2480)],
    ["isolatedPeak", (2500, 1750, 1760)],
    ["restZonePeak", (5200, 3050, 1800)],
    [(2150, 7950, 2600), (2950, 7500, 2400)],
    [(6100, 1200, 2080), (5100, 1050, 1620)],
    ["highestPeak", (2300, 9950, 2640)],
    ["hardPeak", (6500, 9100, 2610), (7400, 9900, 2350)],
    ["alpinePeak", (800, 7700, 2390), (600, 8900, 2460)],
    ["eastPeak", (7300, 6500, 2260)],
]
# Each stream ends at a vertex of the river.
STREAMS: dict[str, list[Vertex]] = {
    RIVER_NAME: [
        (3900, 8150, 2480), (3700, 7200, 2020), (3800, 6250, 1722), (3850, 5750, 1720), (3880, 5250, 1718),
        (3650, 4350, 1450), (3850, 3400, 1318), (4000, 2600, 1270), (4100, 1900, 1225), (3700, 900, 1160),
        (3900, 0, 1105),
    ],
    "Crystal Brook": [(5300, 6950, 2240), (4500, 6650, 1920), (3800, 6250, 1722)],
    "Ibex Brook": [(2350, 7100, 2290), (3100, 6600, 1930), (3800, 6250, 1722)],
    "Gap Brook": [(2050, 5450, 2000), (3000, 5550, 1810), (3850, 5750, 1720)],
    "Raven Brook": [(2150, 4250, 1760), (2950, 4350, 1570), (3650, 4350, 1450)],
    "Clover Brook": [(5750, 4750, 1950), (4750, 4550, 1660), (3650, 4350, 1450)],
    "Mill Brook": [(1550, 2850, 1730), (2700, 2600, 1420), (4000, 2600, 1270)],
    "Fox Brook": [(5900, 2250, 1700), (5000, 2050, 1400), (4100, 1900, 1225)],
    "Hunters' Brook": [(2250, 650, 1560), (3700, 900, 1160)],
}
OUTER_VALLEYS: list[list[Vertex]] = [
    [(0, 300, 1420), (0, 3000, 1560), (0, 5600, 1720)],
    [(1500, 8700, 2260), (1200, 10000, 2020)],
    [(5100, 10000, 2380), (5700, 10000, 2300)],
    [(6700, 7800, 2170), (7640, 8000, 1900)],
    [(7640, 5000, 1700), (7640, 2700, 1500), (7640, 300, 1330)],
]
# fmt: on


def create_skeleton_line(vertices: list[Vertex]) -> FloatArray:
    """Return x, y and elevation along an irregular line. The same two vertices give the same section."""
    sections = [
        displace_midpoints(np.array([_resolve_vertex(start), _resolve_vertex(end)]), f"{start}{end}", 0.17)
        for start, end in pairwise(vertices)
    ]
    return np.concatenate([sections[0], *(section[1:] for section in sections[1:])])


def _resolve_vertex(vertex: Vertex) -> FloatArray:
    if isinstance(vertex, str):
        return np.array([*get_position(vertex), PLACES[vertex].ele_m], dtype=np.float64)
    return np.array(vertex, dtype=np.float64)
