from datetime import UTC, datetime

from apiflask import APIBlueprint

from campus_guide.api_model import CampusFilter
from campus_guide.transit import arrival_queries, queries
from campus_guide.transit.schemas import (
    ArrivalList,
    BusRouteFilter,
    BusRouteList,
    BusStopList,
    VehicleList,
)
from campus_guide.web.response_cache import cache_response

LIVE_CACHE_TTL_S = 2

# The `path` converter is needed because a GTFS id may contain a slash.
blueprint = APIBlueprint("transit", __name__)


@blueprint.get("/routes")
@cache_response()
@blueprint.input(CampusFilter, location="query")
@blueprint.output(BusRouteList)
def list_bus_routes(query_data: CampusFilter) -> BusRouteList:
    """List the bus routes that have trips."""
    return BusRouteList.model_validate(queries.list_bus_routes(query_data.campus_id))


@blueprint.get("/stops")
@cache_response()
@blueprint.input(CampusFilter, location="query")
@blueprint.output(BusStopList)
def list_bus_stops(query_data: CampusFilter) -> BusStopList:
    """List the bus stops that a route serves."""
    return BusStopList.model_validate(queries.list_bus_stops(query_data.campus_id))


@blueprint.get("/vehicles")
@cache_response(LIVE_CACHE_TTL_S)
@blueprint.input(CampusFilter, location="query")
@blueprint.output(VehicleList)
def list_vehicles(query_data: CampusFilter) -> VehicleList:
    """List the vehicles with a position from the last 10 minutes."""
    return VehicleList(queries.list_vehicles(query_data.campus_id, None, datetime.now(UTC)))


@blueprint.get("/routes/<path:route_id>/vehicles")
@cache_response(LIVE_CACHE_TTL_S)
@blueprint.output(VehicleList)
def list_route_vehicles(route_id: str) -> VehicleList:
    """List a route's vehicles with a position from the last 10 minutes."""
    campus_id = queries.get_bus_route(route_id).campus_id
    return VehicleList(queries.list_vehicles(campus_id, route_id, datetime.now(UTC)))


@blueprint.get("/routes/<path:route_id>/arrivals")
@cache_response(LIVE_CACHE_TTL_S)
@blueprint.output(ArrivalList)
def list_route_arrivals(route_id: str) -> ArrivalList:
    """List the next arrival at each stop of a route, in stop order."""
    bus_route = queries.get_bus_route(route_id)
    return ArrivalList(arrival_queries.list_route_arrivals(bus_route, datetime.now(UTC)))


@blueprint.get("/stops/<path:stop_id>/arrivals")
@cache_response(LIVE_CACHE_TTL_S)
@blueprint.input(BusRouteFilter, location="query")
@blueprint.output(ArrivalList)
def list_stop_arrivals(stop_id: str, query_data: BusRouteFilter) -> ArrivalList:
    """List up to three arrivals at a stop, soonest first."""
    arrivals = arrival_queries.list_stop_arrivals(stop_id, query_data.route_id, datetime.now(UTC))
    return ArrivalList(arrivals)
