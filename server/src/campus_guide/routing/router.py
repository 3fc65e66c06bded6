"""Routes between points and buildings over every imported campus."""

from collections.abc import Sequence
from typing import NamedTuple

from campus_guide.errors import ApiError, NotFoundError
from campus_guide.geometry.locations import Location
from campus_guide.routing.building_site import BuildingSite
from campus_guide.routing.edges import EdgeList, build_edge_lists
from campus_guide.routing.endpoints import (
    Endpoint,
    find_building_endpoints,
    select_step_free_endpoints,
)
from campus_guide.routing.instructions import NamedPoint, build_instructions
from campus_guide.routing.landmarks import find_node_landmarks
from campus_guide.routing.network import PathNetwork
from campus_guide.routing.path_data import PathData
from campus_guide.routing.route_line import build_route_line
from campus_guide.routing.schemas import WalkingRoute
from campus_guide.routing.search import find_path
from campus_guide.routing.snapping import EdgeIndex, EdgePosition
from campus_guide.routing.walking_route import build_walking_route

MAX_SNAP_DISTANCE_M = 500


class RouteNotFoundError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(404, "walking_route_not_found", reason)


class StepFreeRouteNotFoundError(ApiError):
    def __init__(self) -> None:
        message = "Every route between from and to has stairs or another barrier"
        super().__init__(404, "step_free_route_not_found", message)


class Region:
    """One connected network, with its spatial index and landmarks."""

    def __init__(self, edges: EdgeList, buildings: Sequence[BuildingSite]) -> None:
        self.network = PathNetwork(edges)
        self.edge_index = EdgeIndex(self.network)
        self.node_landmarks = find_node_landmarks(self.network, buildings)


class RouteEnd(NamedTuple):
    region: Region
    endpoints: list[Endpoint]
    step_free_endpoints: list[Endpoint]
    building: NamedPoint | None


class Router:
    """Immutable once built, so request threads share one instance."""

    def __init__(self, campus_paths: Sequence[PathData], buildings: Sequence[BuildingSite]) -> None:
        self._regions = [Region(edges, buildings) for edges in build_edge_lists(campus_paths)]
        self._building_ends: dict[str, RouteEnd | None] = {}
        for building in buildings:
            end = self._building_ends[building.id] = self._snap_building(building)
            for alias_id in building.alias_ids:
                self._building_ends.setdefault(alias_id, end)

    def find_route(
        self, origin: Location | str, destination: Location | str, is_step_free: bool = False
    ) -> WalkingRoute:
        """Each end is a location or a building id."""
        start, end = self._find_end(origin), self._find_end(destination)
        if start is None or end is None:
            end_name = "from" if start is None else "to"
            raise RouteNotFoundError(f"{end_name} is over {MAX_SNAP_DISTANCE_M} m from every path")
        if start.region is not end.region:
            raise RouteNotFoundError("No path connects from and to")
        network = start.region.network

        if is_step_free:
            path = find_path(network, start.step_free_endpoints, end.step_free_endpoints, True)
        else:
            path = find_path(network, start.endpoints, end.endpoints, False)
        # A region is connected, so only a step-free search can fail.
        if path is None:
            raise StepFreeRouteNotFoundError

        line = build_route_line(network, path)
        origin_name = start.building.name if start.building else None
        instructions = build_instructions(
            network, start.region.node_landmarks, line, origin_name, end.building
        )
        accessibility = path.destination.accessibility if end.building else None
        return build_walking_route(network.projection, line, instructions, accessibility)

    def _find_end(self, end: Location | str) -> RouteEnd | None:
        if isinstance(end, Location):
            return self._snap_location(end)
        if end not in self._building_ends:
            raise NotFoundError("building", end)
        return self._building_ends[end]

    def _snap_location(self, location: Location) -> RouteEnd | None:
        match = self._find_nearest_region(location)
        if match is None:
            return None
        region, nearest = match
        point = region.network.projection.project_point(*location)
        step_free = region.edge_index.find_nearest_step_free(point, nearest)
        return RouteEnd(
            region=region,
            endpoints=[Endpoint(position, point) for position in nearest],
            step_free_endpoints=[Endpoint(position, point) for position in step_free],
            building=None,
        )

    def _snap_building(self, building: BuildingSite) -> RouteEnd | None:
        centroid = building.geometry.centroid
        location = Location(centroid.x, centroid.y)
        match = self._find_nearest_region(location)
        if match is None:
            return None
        region, _ = match
        endpoints = find_building_endpoints(region.network, region.edge_index, building)
        return RouteEnd(
            region=region,
            endpoints=endpoints,
            step_free_endpoints=select_step_free_endpoints(endpoints),
            building=NamedPoint(building.name, region.network.projection.project_point(*location)),
        )

    def _find_nearest_region(self, location: Location) -> tuple[Region, list[EdgePosition]] | None:
        match = None
        max_distance_m: float = MAX_SNAP_DISTANCE_M
        for region in self._regions:
            point = region.network.projection.project_point(*location)
            if region.edge_index.measure_distance_to_bounds(point) <= max_distance_m:
                nearest = region.edge_index.find_nearest(point)
                if nearest[0].distance_m <= max_distance_m:
                    match, max_distance_m = (region, nearest), nearest[0].distance_m
        return match
