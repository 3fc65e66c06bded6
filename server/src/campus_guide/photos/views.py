from apiflask import APIBlueprint, EmptySchema

from campus_guide.api_keys.guard import require_api_key
from campus_guide.api_model import IdPath
from campus_guide.database import db
from campus_guide.photos import publishing, queries
from campus_guide.photos.schemas import PhotoAlbum, PhotoAlbumInput, PhotoAlbumList
from campus_guide.web.response_cache import cache_response

blueprint = APIBlueprint("photos", __name__)


@blueprint.get("/albums")
@cache_response(ttl_s=1)
@blueprint.output(PhotoAlbumList)
def list_albums() -> PhotoAlbumList:
    """List albums with their photos, newest first."""
    return PhotoAlbumList.model_validate(queries.list_albums())


@blueprint.get("/albums/<id>")
@cache_response(ttl_s=1)
@blueprint.output(PhotoAlbum)
def get_album(id: str) -> PhotoAlbum:
    return PhotoAlbum.model_validate(queries.get_album(id))


@blueprint.put("/admin/albums/<id>")
@require_api_key("content")
@blueprint.input(IdPath, location="path")
@blueprint.input(PhotoAlbumInput)
@blueprint.output(PhotoAlbum)
def publish_album(id: str, path_data: IdPath, json_data: PhotoAlbumInput) -> PhotoAlbum:
    """Create or replace an album."""
    album = publishing.publish_album(id, json_data)
    db.session.commit()
    return PhotoAlbum.model_validate(album)


@blueprint.delete("/admin/albums/<id>")
@require_api_key("content")
@blueprint.output(EmptySchema, status_code=204)
def delete_album(id: str) -> str:
    """Delete an album, if it exists."""
    publishing.delete_album(id)
    db.session.commit()
    return ""
