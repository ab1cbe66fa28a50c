from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from peglight.common.schemas import ApiSchema, Text, describe
from peglight.reports.models import ReportReason, ReportState

MAX_NOTE_LENGTH = 300


class NewReportSchema(ApiSchema):
    post_id = fields.UUID()
    reported_user_id = fields.UUID()
    reason = fields.Enum(ReportReason, by_value=True, required=True)
    note = Text(max_length=MAX_NOTE_LENGTH, multiline=True)

    @validates_schema
    def validate_target(self, data: dict[str, Any], **_: Any) -> None:
        if ("post_id" in data) == ("reported_user_id" in data):
            raise ValidationError("Exactly one of postId and reportedUserId is required.")


class ReportSchema(ApiSchema):
    id = fields.UUID(required=True)
    state = fields.Enum(ReportState, by_value=True, required=True)
    created_at = fields.DateTime(required=True)
    due_at = fields.DateTime(required=True, metadata=describe("24 hours after `createdAt`."))
