from typing import Annotated

from pydantic import AfterValidator, Field, RootModel

from campus_guide.api_model import ApiModel, EntityId, RequestModel, check_unique_ids

Order = Annotated[int, Field(ge=0, le=1_000_000)]


class ChecklistItem(ApiModel):
    id: str
    scenario: str
    text: str
    order: int


class ChecklistItemList(RootModel[list[ChecklistItem]]):
    pass


class EmergencyContact(ApiModel):
    id: str
    campus_id: str | None
    label: str
    phone: str
    order: int


class EmergencyContactList(RootModel[list[EmergencyContact]]):
    pass


class ChecklistItemInput(RequestModel):
    id: EntityId
    scenario: str = Field(min_length=1, max_length=60, description="Shown as the group's title.")
    text: str = Field(min_length=1, max_length=500)
    order: Order


class EmergencyContactInput(RequestModel):
    id: EntityId
    campus_id: str | None = Field(default=None, description="Null for every campus.")
    label: str = Field(min_length=1, max_length=100)
    phone: str = Field(
        max_length=30,
        pattern=r"^\+?([ ().-]*[0-9]){2,}$",
        description="Digits, with an optional leading + and spaces, parentheses, dots or hyphens.",
    )
    order: Order


# An empty list is refused because it would not replace the content on any phone.
class ChecklistItemListInput(RootModel[list[ChecklistItemInput]]):
    root: Annotated[
        list[ChecklistItemInput],
        Field(min_length=1, max_length=500),
        AfterValidator(check_unique_ids),
    ]


class EmergencyContactListInput(RootModel[list[EmergencyContactInput]]):
    root: Annotated[
        list[EmergencyContactInput],
        Field(min_length=1, max_length=200),
        AfterValidator(check_unique_ids),
    ]
