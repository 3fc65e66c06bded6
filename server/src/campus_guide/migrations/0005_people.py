"""People, sign-in, rate limits and the class schedule."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    create_directory_tables()
    create_sign_in_tables()
    create_schedule_tables()


def create_directory_tables() -> None:
    op.create_table(
        "people",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("department", sa.Text, nullable=False),
        sa.Column("email", sa.Text),
        sa.Column("phone", sa.Text),
        sa.Column("office_building_id", sa.Text),
        sa.Column("office_room", sa.Text),
        sa.Column("directory_opt_out", sa.Boolean, nullable=False),
        sa.Column("is_active", sa.Boolean, nullable=False),
        sa.Column("folded_name", sa.Text(collation="C"), nullable=False),
        sa.Column("name_vector", postgresql.TSVECTOR, nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR, nullable=False),
        sa.UniqueConstraint("email", deferrable=True, initially="DEFERRED"),
    )
    op.create_index(
        "ix_people_search",
        "people",
        ["name_vector", "search_vector"],
        postgresql_using="gin",
        postgresql_where=sa.text("is_active AND NOT directory_opt_out"),
    )
    op.create_table("directory_words", sa.Column("word", sa.Text(collation="C"), primary_key=True))


def create_sign_in_tables() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("code_hash", sa.LargeBinary),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("token_hash", sa.LargeBinary, primary_key=True),
        sa.Column("person_id", sa.Text, sa.ForeignKey("people.id"), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.LargeBinary, primary_key=True),
        sa.Column("hit_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def create_schedule_tables() -> None:
    op.create_table(
        "terms",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date, nullable=False),
        sa.Column("no_class_dates", postgresql.ARRAY(sa.Date), nullable=False),
    )
    op.create_table(
        "classes",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column(
            "term_id",
            sa.Text,
            sa.ForeignKey("terms.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id"), nullable=False),
    )
    op.create_table(
        "class_sessions",
        sa.Column(
            "class_id", sa.Text, sa.ForeignKey("classes.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("pattern_index", sa.Integer, primary_key=True),
        sa.Column("campus_id", sa.Text, sa.ForeignKey("campuses.id"), nullable=False),
        sa.Column("course_code", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("section", sa.Text, nullable=False),
        sa.Column("days", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("start_time", sa.Time),
        sa.Column("end_time", sa.Time),
        sa.Column("building_id", sa.Text),
        sa.Column("room", sa.Text, nullable=False),
        sa.Column("instructor_id", sa.Text, sa.ForeignKey("people.id")),
        sa.Column("start_date", sa.Date),
        sa.Column("end_date", sa.Date),
        sa.Column("cancelled_dates", postgresql.ARRAY(sa.Date), nullable=False),
    )
    op.create_table(
        "enrollments",
        sa.Column("person_id", sa.Text, sa.ForeignKey("people.id"), primary_key=True),
        sa.Column(
            "class_id",
            sa.Text,
            sa.ForeignKey("classes.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
    )
