from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from campus_guide.database import Base


class IntegrationResult(Base):
    """The outcome of the latest call to an external server."""

    __tablename__ = "integration_results"

    name: Mapped[str] = mapped_column(primary_key=True)
    is_successful: Mapped[bool]
    changed_at: Mapped[datetime]
