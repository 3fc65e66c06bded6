from typing import Annotated

from pydantic import AfterValidator, Field, RootModel

from campus_guide.api_model import ApiModel, EntityId, RequestModel, Title, WebUrl, check_unique_ids


class PhotoInput(RequestModel):
    id: EntityId
    url: WebUrl
    thumbnail_url: WebUrl | None = None
    caption: str = Field(max_length=500)


class PhotoAlbumInput(RequestModel):
    title: Title
    photos: Annotated[list[PhotoInput], Field(max_length=500), AfterValidator(check_unique_ids)]


class Photo(ApiModel):
    id: str
    url: str
    thumbnail_url: str | None
    caption: str


class PhotoAlbum(ApiModel):
    id: str
    title: str
    photos: list[Photo]


class PhotoAlbumList(RootModel[list[PhotoAlbum]]):
    pass
