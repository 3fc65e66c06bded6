"""Worker liveness, from the heartbeats that the job queue records."""

from sqlalchemy import text

from campus_guide.context import get_config
from campus_guide.database import db


def is_worker_running() -> bool:
    statement = text(
        "SELECT EXISTS (SELECT FROM procrastinate_workers"
        " WHERE last_heartbeat > now() - make_interval(secs => :timeout_s))"
    )
    timeout_s = get_config().worker_heartbeat_timeout_s
    return bool(db.session.scalar(statement, {"timeout_s": timeout_s}))
