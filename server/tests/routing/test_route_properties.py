"""Checks routes on generated grids against an independent shortest-path computation."""

import math
import tempfile
from itertools import pairwise
from pathlib import Path

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from scipy.sparse.csgraph import floyd_warshall

from campus_guide.geometry.locations import Location
from campus_guide.osm.paths import extract_paths
from campus_guide.osm.reader import read_osm_file
from campus_guide.routing.router import Router
from tests.support.osm_files import OsmBuilder, convert_to_lng_lat

SIZE = 5
POINTS = [
    (40 * column + 3 * row * row, 30 * row + column * column)
    for row in range(SIZE)
    for column in range(SIZE)
]
# Every row and the first column keep the grid connected.
REQUIRED_LINKS = [(index - 1, index) for index in range(SIZE * SIZE) if index % SIZE] + [
    (index - SIZE, index) for index in range(SIZE, SIZE * SIZE, SIZE)
]
OPTIONAL_LINKS = [(index - SIZE, index) for index in range(SIZE, SIZE * SIZE) if index % SIZE]

grids = st.lists(st.sampled_from(OPTIONAL_LINKS), unique=True).map(REQUIRED_LINKS.__add__)
point_indexes = st.integers(0, len(POINTS) - 1)
free_points = st.tuples(st.integers(-30, 230), st.integers(-30, 160))


def find_grid_route(links, origin, destination):
    osm = OsmBuilder()
    for start, end in links:
        osm.add_path(POINTS[start], POINTS[end])
    with tempfile.TemporaryDirectory() as directory:
        extract = read_osm_file(osm.write_file(Path(directory) / "grid.osm"))
    return Router([extract_paths(extract)], []).find_route(
        Location(*convert_to_lng_lat(origin)), Location(*convert_to_lng_lat(destination))
    )


@given(grids, point_indexes, point_indexes)
def test_find_route_is_shortest(links, start, end):
    lengths_m = np.zeros((len(POINTS), len(POINTS)))
    for first, second in links:
        lengths_m[first, second] = math.dist(POINTS[first], POINTS[second])
    expected_distance_m = floyd_warshall(lengths_m, directed=False)[start, end]

    walking_route = find_grid_route(links, POINTS[start], POINTS[end])

    assert walking_route.distance_m == pytest.approx(expected_distance_m, abs=0.2)


@given(grids, free_points, free_points)
def test_step_distances_add_up_to_route_distance(links, origin, destination):
    walking_route = find_grid_route(links, origin, destination)

    total_m = sum(step.distance_m for step in walking_route.steps)
    assert total_m == pytest.approx(walking_route.distance_m)


@given(grids, free_points, free_points)
def test_steps_advance_along_line(links, origin, destination):
    walking_route = find_grid_route(links, origin, destination)

    assert all(step.line_index < after.line_index for step, after in pairwise(walking_route.steps))
