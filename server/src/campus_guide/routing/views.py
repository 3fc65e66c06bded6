from apiflask import APIBlueprint
from flask import current_app
from flask.blueprints import BlueprintSetupState

from campus_guide.routing.route_query import parse_route_end
from campus_guide.routing.router_cache import RouterCache
from campus_guide.routing.schemas import WalkingRoute, WalkingRouteQuery

blueprint = APIBlueprint("routing", __name__)


@blueprint.record_once
def register_router_cache(state: BlueprintSetupState) -> None:
    state.app.extensions["router_cache"] = RouterCache()


@blueprint.get("/route")
@blueprint.input(WalkingRouteQuery, location="query")
@blueprint.output(WalkingRoute)
def get_walking_route(query_data: WalkingRouteQuery) -> WalkingRoute:
    """Find a walking route between two points or buildings."""
    origin = parse_route_end("from", query_data.from_location, query_data.from_building_id)
    destination = parse_route_end("to", query_data.to_location, query_data.to_building_id)
    router_cache: RouterCache = current_app.extensions["router_cache"]
    return router_cache.get_router().find_route(origin, destination, query_data.is_step_free)
