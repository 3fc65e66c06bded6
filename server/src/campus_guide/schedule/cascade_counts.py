"""Reports the records that a removal takes with it through a cascading foreign key."""

from sqlalchemy import func, select

from campus_guide.database import Base, db
from campus_guide.importing.row_sync import ImportCounts


class CascadeCounter:
    """Create it before the removal, with each model under the name that the report shows."""

    def __init__(self, **models: type[Base]) -> None:
        self._models = models
        self._initial_counts = self._count_records()

    def build_report(self) -> dict[str, ImportCounts]:
        return {
            name: ImportCounts(removed_count=self._initial_counts[name] - record_count)
            for name, record_count in self._count_records().items()
            if record_count < self._initial_counts[name]
        }

    def _count_records(self) -> dict[str, int]:
        return {
            name: db.session.scalars(select(func.count()).select_from(model)).one()
            for name, model in self._models.items()
        }
