"""Loads the demo university through the real importers and publishing functions."""

from campus_guide.database import db
from campus_guide_dev.demo.alerts import load_demo_alerts
from campus_guide_dev.demo.buses import load_demo_buses
from campus_guide_dev.demo.content import load_demo_content
from campus_guide_dev.demo.map import load_demo_map
from campus_guide_dev.demo.people import load_demo_people


def load_demo_university() -> None:
    load_demo_map()
    load_demo_buses()
    load_demo_people()
    load_demo_alerts()
    load_demo_content()
    db.session.commit()
