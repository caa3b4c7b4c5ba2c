from cairnbook.bounding_box import BoundingBox
from cairnbook.upstream.grid import Cell, list_cells


def test_the_bounds_of_a_cell_select_only_that_cell():
    assert list_cells(Cell(38, 188).bounds) == [Cell(38, 188)]


def test_lists_the_cells_on_both_sides_of_the_prime_meridian():
    assert list_cells(BoundingBox(-0.1, -0.2, 0.1, -0.1)) == [Cell(-1, -1), Cell(0, -1)]
