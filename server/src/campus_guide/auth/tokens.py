"""Access tokens, stored as SHA-256 hashes."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, select

from campus_guide.auth.models import AuthSession
from campus_guide.auth.schemas import SignInResult
from campus_guide.credentials import generate_token, hash_token
from campus_guide.database import db
from campus_guide.directory.models import Person

TOKEN_LIFETIME = timedelta(days=180)
TOKEN_OWNER = (
    select(Person)
    .join(AuthSession)
    .where(
        AuthSession.token_hash == bindparam("token_hash"),
        AuthSession.expires_at > bindparam("current_time"),
        Person.is_active,
    )
)


def issue_token(person: Person, current_time: datetime) -> SignInResult:
    access_token = generate_token()
    expires_at = current_time.replace(microsecond=0) + TOKEN_LIFETIME
    db.session.add(
        AuthSession(token_hash=hash_token(access_token), person_id=person.id, expires_at=expires_at)
    )
    return SignInResult(
        access_token=access_token, role=person.type, user_id=person.id, expires_at=expires_at
    )


def find_token_owner(access_token: str, current_time: datetime) -> Person | None:
    parameters = {"token_hash": hash_token(access_token), "current_time": current_time}
    return db.session.scalar(TOKEN_OWNER, parameters)


def revoke_token(access_token: str) -> None:
    db.session.execute(delete(AuthSession).filter_by(token_hash=hash_token(access_token)))


def revoke_tokens_of_inactive_people() -> None:
    inactive_ids = select(Person.id).where(~Person.is_active)
    db.session.execute(delete(AuthSession).where(AuthSession.person_id.in_(inactive_ids)))


def delete_expired_tokens(current_time: datetime) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= current_time))
