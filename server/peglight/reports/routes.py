from typing import Any

from peglight.accounts.authentication import get_member_id, limit_per_member
from peglight.common.api import Access, ApiBlueprint
from peglight.common.errors import ErrorCode
from peglight.reports import service
from peglight.reports.models import Report
from peglight.reports.schemas import NewReportSchema, ReportSchema

blueprint = ApiBlueprint("reports", __name__, description="Reports to the moderators")


@blueprint.post("/reports")
@blueprint.operation(
    "fileReport",
    Access.MEMBER,
    errors=[
        ErrorCode.NOT_FOUND,
        ErrorCode.REPORT_ALREADY_OPEN,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.OWN_CONTENT,
    ],
)
@limit_per_member("60 per hour")
@blueprint.arguments(NewReportSchema)
@blueprint.response(201, ReportSchema)
def file_report(body: dict[str, Any]) -> Report:
    """Report a post (`postId`) or an artist (`reportedUserId`)."""
    return service.file_report(get_member_id(), **body)
