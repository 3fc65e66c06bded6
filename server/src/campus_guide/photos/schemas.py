from collections import Counter

from pydantic import Field, RootModel, field_validator

from campus_guide.api_model import ApiModel, EntityId, RequestModel, Title, WebUrl


class PhotoInput(RequestModel):
    id: EntityId
    url: WebUrl
    thumbnail_url: WebUrl | None = None
    caption: str = Field(max_length=500)


class PhotoAlbumInput(RequestModel):
    title: Title
    photos: list[PhotoInput] = Field(max_length=500)

    @field_validator("photos")
    @classmethod
    def check_unique_ids(cls, photos: list[PhotoInput]) -> list[PhotoInput]:
        for photo_id, count in Counter(photo.id for photo in photos).items():
            if count > 1:
                raise ValueError(f"{count} photos have the id {photo_id!r}")
        return photos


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
