from collections.abc import Sequence

from sqlalchemy import select

from campus_guide.database import db
from campus_guide.photos.models import PhotoAlbum
from campus_guide.records import get_record


def list_albums() -> Sequence[PhotoAlbum]:
    return db.session.scalars(select(PhotoAlbum).order_by(PhotoAlbum.created_at.desc())).all()


def get_album(album_id: str) -> PhotoAlbum:
    return get_record(PhotoAlbum, album_id, "album")
