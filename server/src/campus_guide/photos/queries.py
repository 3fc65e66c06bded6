from collections.abc import Sequence

from sqlalchemy import select

from campus_guide.database import db
from campus_guide.errors import NotFoundError
from campus_guide.photos.models import PhotoAlbum


def list_albums() -> Sequence[PhotoAlbum]:
    return db.session.scalars(select(PhotoAlbum).order_by(PhotoAlbum.created_at.desc())).all()


def get_album(album_id: str) -> PhotoAlbum:
    album = db.session.get(PhotoAlbum, album_id)
    if album is None:
        raise NotFoundError("album", album_id)
    return album
