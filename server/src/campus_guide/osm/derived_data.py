"""Refreshes what depends on both the OpenStreetMap import and the buildings import."""

from campus_guide.buildings.footprint_links import link_buildings_to_footprints
from campus_guide.database import db
from campus_guide.importing.row_sync import ImportCounts
from campus_guide.osm.campus_map import render_campus_maps
from campus_guide.routing.revision import renew_map_revision


def refresh_derived_map_data() -> ImportCounts:
    """Return the counts of OpenStreetMap buildings."""
    # sync_rows writes past the session, so instances that it already holds may be stale.
    db.session.expire_all()
    building_counts = link_buildings_to_footprints()
    render_campus_maps()
    renew_map_revision()
    return building_counts
