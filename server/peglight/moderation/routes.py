"""The queue and the history. Every route of this blueprint requires a signed-in moderator."""

import uuid
from datetime import UTC, datetime, timedelta
from io import BytesIO

from flask import (
    Blueprint,
    Response,
    abort,
    flash,
    g,
    redirect,
    render_template,
    request,
    url_for,
)
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from peglight.common.models import get_current_time
from peglight.common.pagination import PageQuerySchema, fetch_page
from peglight.extensions import db
from peglight.media.service import get_image, send_image
from peglight.media.storage import Variant
from peglight.moderation.decisions import (
    ACTIONS_WITH_REASON,
    ALLOWED_ACTIONS,
    ItemClosedError,
    decide_item,
)
from peglight.moderation.forms import MAX_REASON_LENGTH, ReasonFormSchema
from peglight.moderation.models import Action, Decision, ItemKind
from peglight.moderation.pattern_image import render_pattern
from peglight.moderation.queue import QueueSummary, list_queue, summarize_queue
from peglight.moderation.sign_in import find_current_moderator
from peglight.posts.models import Post

blueprint = Blueprint("moderation", __name__, url_prefix="/moderation")

CONFIRMATIONS = {
    Action.APPROVE: "Approved. It's public now.",
    Action.REJECT: "Rejected. The member can read your reason.",
    Action.REMOVE: "Removed. It's no longer public.",
    Action.DISMISS: "Report dismissed.",
    Action.BAN: "Banned. The member is signed out and their posts are gone.",
}


@blueprint.app_template_global()
def get_max_reason_length() -> int:
    return MAX_REASON_LENGTH


@blueprint.before_request
def require_moderator() -> ResponseReturnValue | None:
    g.moderator = find_current_moderator()
    if g.moderator is None:
        return redirect(url_for("moderator_sign_in.show_form"), 303)
    return None


@blueprint.get("")
def show_queue() -> str:
    return render_queue("moderation/queue.html", summarize_queue())


@blueprint.get("/updates")
def show_queue_updates() -> ResponseReturnValue:
    """The queue page polls this route with the version that it shows."""
    summary = summarize_queue()
    if request.args.get("version") == summary.version:
        return "", 204
    return render_queue("moderation/queue_content.html", summary)


def render_queue(template_name: str, summary: QueueSummary) -> str:
    kind = request.args.get("kind", type=ItemKind)
    return render_template(
        template_name,
        items=list_queue(list(ItemKind) if kind is None else [kind]),
        summary=summary,
        selected_kind=kind,
        now=get_current_time(),
    )


@blueprint.get("/history")
def show_history() -> str:
    statement = select(Decision).options(
        joinedload(Decision.moderator), joinedload(Decision.member), joinedload(Decision.post)
    )
    try:
        page_query = PageQuerySchema().load(request.args)
    except ValidationError:
        abort(404)
    page = fetch_page(statement, (Decision.created_at, Decision.id), **page_query)
    return render_template("moderation/history.html", page=page)


@blueprint.post("/<any(post, profile, report):kind>/<uuid:item_id>/<action>")
def submit_decision(kind: str, item_id: uuid.UUID, action: str) -> ResponseReturnValue:
    if action not in ALLOWED_ACTIONS[ItemKind(kind)]:
        abort(404)
    try:
        needs_reason = action in ACTIONS_WITH_REASON
        reason = ReasonFormSchema().load(request.form)["reason"] if needs_reason else None
        decide_item(g.moderator, ItemKind(kind), item_id, Action(action), reason)
    except ValidationError:
        flash(f"Nothing changed. Give a reason of 1 to {MAX_REASON_LENGTH} characters.", "error")
    except ItemClosedError:
        flash("Nothing changed. That item was already decided, edited or deleted.", "error")
    else:
        flash(CONFIRMATIONS[Action(action)], "success")
    if request.form.get("view") == "history":
        return redirect(url_for(".show_history"), 303)
    return redirect(url_for(".show_queue", kind=request.form.get("view", type=ItemKind)), 303)


@blueprint.get("/images/<uuid:key>/<any(full, thumbnail):variant>")
def show_image(key: uuid.UUID, variant: str) -> Response:
    return send_image(get_image(key), Variant(variant))


@blueprint.get("/patterns/<uuid:post_id>")
def show_pattern(post_id: uuid.UUID) -> Response:
    pattern_data = db.session.scalar(select(Post.pattern_data).filter_by(id=post_id))
    if pattern_data is None:
        abort(404)
    db.session.close()  # The queue requests many patterns at once, and drawing needs no connection.
    output = BytesIO()
    render_pattern(pattern_data).save(output, "PNG", compress_level=1)
    # A pattern never changes, and the queue reloads after every decision.
    headers = {"Cache-Control": "private, max-age=3600"}
    return Response(output.getvalue(), mimetype="image/png", headers=headers)


@blueprint.app_template_filter()
def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(duration // timedelta(minutes=1), 60)
    if hours >= 48:
        return f"{hours // 24} days"
    return f"{hours} h" if hours > 0 else f"{max(minutes, 1)} min"


@blueprint.app_template_filter()
def format_time(time: datetime) -> str:
    return f"{time.astimezone(UTC):%b %d, %H:%M} UTC"
