import uuid

from peglight.common.api import Access, ApiBlueprint
from peglight.events.models import UsageEvent
from peglight.events.schemas import UsageEventSchema
from peglight.extensions import db, limiter

blueprint = ApiBlueprint("events", __name__, description="Anonymous usage analytics")


@blueprint.post("/events")
@blueprint.operation("recordEvent", Access.ANONYMOUS)
@limiter.limit("120 per minute")
@blueprint.arguments(UsageEventSchema, as_kwargs=True)
@blueprint.response(204)
def record_event(anonymous_id: uuid.UUID, name: str) -> None:
    """Record a usage event. Send no bearer header."""
    db.session.add(UsageEvent(anonymous_id=anonymous_id, name=name))
    db.session.commit()
