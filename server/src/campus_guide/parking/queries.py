from collections.abc import Sequence

from sqlalchemy import func, select

from campus_guide.database import db
from campus_guide.parking.models import ParkingLot
from campus_guide.records import filter_by_campus


def list_parking_lots(campus_id: str | None) -> Sequence[ParkingLot]:
    statement = select(ParkingLot).order_by(func.lower(ParkingLot.name), ParkingLot.id)
    return db.session.scalars(filter_by_campus(statement, campus_id)).all()
