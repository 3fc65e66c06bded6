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
@blueprint.input(WalkingRouteQuery, location="query", arg_name="query")
@blueprint.output(WalkingRoute)
def get_walking_route(query: WalkingRouteQuery) -> WalkingRoute:
    """Find a walking route between two points or buildings."""
    origin = parse_route_end("from", query.from_location, query.from_building_id)
    destination = parse_route_end("to", query.to_location, query.to_building_id)
    router_cache: RouterCache = current_app.extensions["router_cache"]
    return router_cache.get_router().find_route(origin, destination, query.is_step_free)
