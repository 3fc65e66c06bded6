from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class ChecklistItem(Base):
    __tablename__ = "checklist_items"

    id: Mapped[str] = mapped_column(primary_key=True)
    scenario: Mapped[str]
    text: Mapped[str]
    order: Mapped[int]


class EmergencyContact(Base):
    __tablename__ = "emergency_contacts"

    id: Mapped[str] = mapped_column(primary_key=True)
    campus_id: Mapped[str | None] = mapped_column(ForeignKey("campuses.id"))
    label: Mapped[str]
    phone: Mapped[str]
    order: Mapped[int]
