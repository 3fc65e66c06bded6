"""Reads an OpenStreetMap file into plain Python data."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple

import osmium
from tqdm import tqdm

from campus_guide.geometry.locations import Coordinate
from campus_guide.importing.errors import InvalidImportError, check_file_size

MAX_FILE_SIZE_MB = 250
MAX_NODE_COUNT = 1_000_000

Tags = Mapping[str, str]


class OsmWay(NamedTuple):
    node_ids: list[int]
    tags: Tags


class OsmMultipolygon(NamedTuple):
    way_ids: list[int]
    inner_way_ids: set[int]
    tags: Tags


@dataclass
class OsmExtract:
    """Objects by OSM id. A way or multipolygon may refer to objects outside the extract."""

    node_locations: dict[int, Coordinate] = field(default_factory=dict)
    node_tags: dict[int, Tags] = field(default_factory=dict)
    ways: dict[int, OsmWay] = field(default_factory=dict)
    multipolygons: dict[int, OsmMultipolygon] = field(default_factory=dict)

    def get_locations(self, node_ids: Iterable[int]) -> list[Coordinate]:
        return [self.node_locations[node_id] for node_id in node_ids]

    def split_at_missing_nodes(self, way: OsmWay) -> list[list[int]]:
        """Return each run of two or more consecutive nodes that the extract holds."""
        runs: list[list[int]] = [[]]
        for node_id in way.node_ids:
            if node_id in self.node_locations:
                runs[-1].append(node_id)
            else:
                runs.append([])
        return [run for run in runs if len(run) >= 2]


def read_osm_file(path: Path) -> OsmExtract:
    """Read objects in any order: Overpass and JOSM files are not sorted by type and id."""
    check_file_size(path, MAX_FILE_SIZE_MB)
    extract = OsmExtract()
    try:
        objects = osmium.FileProcessor(path)
        for osm_object in tqdm(objects, path.name, leave=False, unit=" objects", disable=None):
            _add_object(extract, osm_object)
            if len(extract.node_locations) > MAX_NODE_COUNT:
                raise InvalidImportError(
                    f"{path.name}: the file has more than {MAX_NODE_COUNT:,} nodes; "
                    "use a smaller extract"
                )
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise InvalidImportError(
            f"{path.name}: not a complete .osm, .osm.gz, .osm.bz2 or .osm.pbf file ({error})"
        ) from error
    return extract


def _add_object(extract: OsmExtract, osm_object: osmium.osm.types.OSMEntity) -> None:
    if isinstance(osm_object, osmium.osm.Node):
        location = osm_object.location
        if location.valid():
            extract.node_locations[osm_object.id] = (location.lon, location.lat)
        if len(osm_object.tags):
            extract.node_tags[osm_object.id] = dict(osm_object.tags)
    elif isinstance(osm_object, osmium.osm.Way):
        # Overpass repeats a way without its tags when it is also a member of a relation.
        if len(osm_object.tags) or osm_object.id not in extract.ways:
            node_ids = [node.ref for node in osm_object.nodes]
            extract.ways[osm_object.id] = OsmWay(node_ids, dict(osm_object.tags))
    elif (
        isinstance(osm_object, osmium.osm.Relation)
        and osm_object.tags.get("type") == "multipolygon"
    ):
        way_ids = [member.ref for member in osm_object.members if member.type == "w"]
        inner_way_ids = {member.ref for member in osm_object.members if member.role == "inner"}
        extract.multipolygons[osm_object.id] = OsmMultipolygon(
            way_ids, inner_way_ids, dict(osm_object.tags)
        )
