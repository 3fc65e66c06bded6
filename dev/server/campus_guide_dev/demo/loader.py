"""Loads the demo university through the real importers and publishing functions."""

from sqlalchemy import func, update

from campus_guide.buildings.models import Building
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


def refresh_demo_university(public_url: str) -> None:
    """Move news and events to today, and point stored image addresses at public_url."""
    load_demo_content()
    photo_url = func.regexp_replace(Building.photo_url, "^.*(?=/dev/illustrations/)", public_url)
    db.session.execute(update(Building).values(photo_url=photo_url))
    db.session.commit()
