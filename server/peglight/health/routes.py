from marshmallow import fields, validate
from sqlalchemy import select

from peglight.common.api import Access, ApiBlueprint
from peglight.common.errors import ErrorCode
from peglight.common.schemas import ApiSchema
from peglight.extensions import db, limiter

blueprint = ApiBlueprint("health", __name__, description="Health check")


class HealthSchema(ApiSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


@blueprint.get("/health")
@blueprint.operation("getHealth", Access.ANONYMOUS, errors=[ErrorCode.SERVICE_UNAVAILABLE])
@limiter.exempt
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Check that this host reaches PostgreSQL. Redis is not checked: the API works without it."""
    db.session.execute(select(1))
    return {"status": "ok"}
