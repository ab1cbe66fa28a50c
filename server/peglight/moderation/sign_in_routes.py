from flask import Blueprint, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError

from peglight.common.jobs import enqueue_job
from peglight.extensions import limiter
from peglight.moderation import sign_in
from peglight.moderation.forms import EmailFormSchema
from peglight.moderation.tasks import send_sign_in_link

blueprint = Blueprint("moderator_sign_in", __name__, url_prefix="/moderation")


def render_form(error: str | None = None) -> str:
    return render_template("moderation/sign_in.html", error=error)


@blueprint.get("/sign-in")
def show_form() -> str:
    return render_form()


@blueprint.post("/sign-in")
@limiter.limit("10 per hour")
def request_link() -> ResponseReturnValue:
    try:
        email = EmailFormSchema().load(request.form)["email"]
    except ValidationError:
        return render_form("Enter an email address, like name@example.com."), 422
    # The job looks the address up, so neither the response nor its timing reveals a moderator.
    if not enqueue_job(send_sign_in_link, email):
        return render_form("We can't send email right now. Try again in a few minutes."), 503
    return render_template("moderation/link_sent.html", email=email)


@blueprint.get("/confirm")
def show_confirmation() -> str:
    """Mail scanners open links, so only the POST from this page consumes the token."""
    return render_template("moderation/confirm.html", token=request.args.get("token", ""))


@blueprint.post("/confirm")
@limiter.limit("30 per hour")
def confirm_link() -> ResponseReturnValue:
    if not sign_in.redeem_token(request.form.get("token", "")):
        return render_form("That link has expired or was already used. Ask for a new one."), 403
    return redirect(url_for("moderation.show_queue"), 303)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    moderator = sign_in.find_current_moderator()
    if moderator is not None:
        sign_in.end_sessions(moderator)
    session.clear()
    return redirect(url_for(".show_form"), 303)
