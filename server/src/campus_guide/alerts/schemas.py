from datetime import datetime

from pydantic import Field, RootModel, ValidationInfo, field_validator

from campus_guide.alerts.categories import CATEGORIES, Severity
from campus_guide.alerts.models import AlertStatus, DeliveryKind
from campus_guide.api_model import ApiModel, RequestModel, TimestampInput, Title

MAX_MESSAGE_LENGTH = 5000


class Alert(ApiModel):
    id: str
    campus_id: str | None
    severity: Severity
    category: str
    title: str
    body: str
    issued_at: datetime
    updated_at: datetime
    expires_at: datetime | None
    status: AlertStatus
    cancellation_message: str | None


class AlertList(RootModel[list[Alert]]):
    pass


class AlertCategory(ApiModel):
    id: str
    label: str
    severity: Severity


class AlertCategoryList(RootModel[list[AlertCategory]]):
    pass


class AlertInput(RequestModel):
    campus_id: str | None = Field(default=None, description="Null for the whole university.")
    severity: Severity
    category: str = Field(min_length=1, max_length=50)
    title: Title
    body: str = Field(max_length=MAX_MESSAGE_LENGTH)
    expires_at: TimestampInput | None = None

    @field_validator("category")
    @classmethod
    def check_category_severity(cls, category: str, info: ValidationInfo) -> str:
        severity = info.data.get("severity")
        allowed_ids = [item.id for item in CATEGORIES if item.severity == severity]
        if severity in ("advisory", "info") and category not in allowed_ids:
            raise ValueError(
                f"must be one of {', '.join(allowed_ids)} for severity {severity}, got {category!r}"
            )
        return category


class CancellationInput(RequestModel):
    message: str | None = Field(
        default=None, max_length=MAX_MESSAGE_LENGTH, description="The all-clear text."
    )


class DeliveryProgress(ApiModel):
    kind: DeliveryKind
    created_at: datetime
    recipient_count: int
    sent_count: int = Field(description="Accepted by APNs or FCM, which confirm no display.")
    failed_count: int = Field(description="Dead or rejected tokens, and recipients given up on.")
    pending_count: int
    last_error: str | None


class DeliveryReport(DeliveryProgress):
    """The progress of an alert's latest notification."""

    can_send: bool = Field(description="False with no push gateway or no running worker.")
    warning: str | None = Field(description="Why nothing is being sent, when canSend is false.")
    earlier_deliveries: list[DeliveryProgress]


class PublishedAlert(Alert):
    delivery: DeliveryReport
