"""One-time sign-in codes.

Requesting a code and trying a wrong one run the same statements for known and unknown addresses,
so that neither the response nor its timing reveals who has an account.
"""

import hmac
import secrets
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from campus_guide.auth.models import SignInCode
from campus_guide.credentials import compute_keyed_hash
from campus_guide.database import db
from campus_guide.directory.models import Person
from campus_guide.rate_limits.counters import RateLimit, record_hit, revert_hit

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RESEND_LIMIT = RateLimit("codes_per_minute", 1, timedelta(minutes=1))
HOURLY_CODE_LIMIT = RateLimit("codes_per_hour", 5, timedelta(hours=1))
FAILURE_LIMIT = RateLimit("code_failures", 20, timedelta(hours=24))


def request_code(email: str, current_time: datetime) -> UUID:
    """Invalidate email's previous code, and return the id with which generate_code makes one."""
    record_hit(HOURLY_CODE_LIMIT, email, current_time)
    record_hit(RESEND_LIMIT, email, current_time)
    code_id = uuid4()
    values = {
        "id": code_id,
        "code_hash": None,
        "attempt_count": 0,
        "expires_at": current_time + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    return code_id


def generate_code(code_id: UUID, current_time: datetime) -> tuple[str, str] | None:
    """Store a new code's hash, and return the address and the code.

    Returns None when the request has expired or been replaced, or its address is unknown.
    """
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    email = db.session.scalar(
        update(SignInCode)
        .where(
            SignInCode.id == code_id,
            SignInCode.expires_at > current_time,
            SignInCode.email.in_(select(Person.email).where(Person.is_active)),
        )
        .values(code_hash=_hash_code(code_id, code))
        .returning(SignInCode.email)
    )
    return (email, code) if email else None


def redeem_code(email: str, code: str, current_time: datetime) -> Person | None:
    """Consume a valid code and return its person. The caller must also commit a failure."""
    # Counted before the comparison and reverted on success, so parallel guesses cannot exceed it.
    record_hit(FAILURE_LIMIT, email, current_time)
    stored_code = db.session.execute(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > current_time,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.id, SignInCode.code_hash)
    ).one_or_none()
    if stored_code is None:
        return None
    if not hmac.compare_digest(stored_code.code_hash or b"", _hash_code(stored_code.id, code)):
        return None
    db.session.execute(delete(SignInCode).filter_by(id=stored_code.id))
    revert_hit(FAILURE_LIMIT, email)
    return db.session.scalar(select(Person).where(Person.email == email, Person.is_active))


def delete_expired_codes(current_time: datetime) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= current_time))


def _hash_code(code_id: UUID, code: str) -> bytes:
    return compute_keyed_hash(f"{code_id}:{code}")
