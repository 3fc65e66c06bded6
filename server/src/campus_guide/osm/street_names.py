"""Names sidewalks and crossings, which OpenStreetMap leaves unnamed, after their street."""

from collections import Counter

import numpy as np
import shapely

from campus_guide.geometry.projection import Projection
from campus_guide.osm.reader import OsmExtract, Tags
from campus_guide.osm.walking_tags import WAY_KINDS_BY_HIGHWAY, is_crossing
from campus_guide.routing.path_data import WayKind

MAX_SIDEWALK_OFFSET_M = 20
SIDEWALK_SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9]
# A sidewalk that runs around a block has no one street, and stays unnamed.
MIN_MATCHING_SAMPLE_COUNT = 4
STREET_KINDS = (WayKind.STREET, WayKind.MAIN_ROAD)


class StreetIndex:
    def __init__(self, extract: OsmExtract) -> None:
        self._extract = extract
        _, latitude = next(iter(extract.node_locations.values()), (0, 0))
        self._projection = Projection.at_latitude(latitude)
        streets = [
            (way.tags["name"], node_ids)
            for way in extract.ways.values()
            if "name" in way.tags
            and WAY_KINDS_BY_HIGHWAY.get(way.tags.get("highway", "")) in STREET_KINDS
            for node_ids in extract.split_at_missing_nodes(way)
        ]
        self._names = [name for name, _ in streets]
        self._tree = shapely.STRtree([self._build_line(node_ids) for _, node_ids in streets])

    def find_street_name(self, node_ids: list[int], tags: Tags) -> str:
        """Return "" unless the way is a sidewalk or a crossing of exactly one named street."""
        if tags.get("footway") == "sidewalk":
            return self._find_adjacent_street_name(self._build_line(node_ids))
        if is_crossing(tags):
            return self._find_crossed_street_name(self._build_line(node_ids))
        return ""

    def _find_adjacent_street_name(self, sidewalk: shapely.LineString) -> str:
        samples = shapely.line_interpolate_point(
            sidewalk, SIDEWALK_SAMPLE_FRACTIONS, normalized=True
        )
        _, streets = self._tree.query_nearest(
            samples, max_distance=MAX_SIDEWALK_OFFSET_M, all_matches=False
        )
        sample_counts = Counter(self._names[street] for street in streets)
        return next(
            (name for name, count in sample_counts.items() if count >= MIN_MATCHING_SAMPLE_COUNT),
            "",
        )

    def _find_crossed_street_name(self, crossing: shapely.LineString) -> str:
        names = {self._names[street] for street in self._tree.query(crossing, "intersects")}
        return names.pop() if len(names) == 1 else ""

    def _build_line(self, node_ids: list[int]) -> shapely.LineString:
        locations = np.array(self._extract.get_locations(node_ids))
        return shapely.LineString(self._projection.project(locations))
