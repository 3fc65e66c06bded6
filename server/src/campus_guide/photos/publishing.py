from sqlalchemy import delete

from campus_guide.database import db
from campus_guide.photos.models import PhotoAlbum
from campus_guide.photos.schemas import PhotoAlbumInput
from campus_guide.records import upsert_record


def publish_album(album_id: str, content: PhotoAlbumInput) -> PhotoAlbum:
    return upsert_record(PhotoAlbum, album_id, content.model_dump(by_alias=False))


def delete_album(album_id: str) -> None:
    db.session.execute(delete(PhotoAlbum).filter_by(id=album_id))
