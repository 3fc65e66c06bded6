from collections.abc import Sequence

from sqlalchemy import func, select

from campus_guide.database import db
from campus_guide.parking.models import ParkingLot


def list_parking_lots(campus_id: str | None) -> Sequence[ParkingLot]:
    statement = select(ParkingLot).order_by(func.lower(ParkingLot.name), ParkingLot.id)
    if campus_id is not None:
        statement = statement.where(ParkingLot.campus_id == campus_id)
    return db.session.scalars(statement).all()
