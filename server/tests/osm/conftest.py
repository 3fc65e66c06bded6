from tests.support.map_fixtures import import_osm, osm, reset_router_cache  # noqa: F401
