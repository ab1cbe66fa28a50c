"""Registers the JSON API and assembles its OpenAPI document."""

from flask import Flask
from flask_smorest import Api

from peglight.accounts.routes import blueprint as accounts_blueprint
from peglight.common.api import SECURITY_SCHEME
from peglight.common.errors import ErrorCode
from peglight.common.schemas import ErrorBodySchema
from peglight.events.routes import blueprint as events_blueprint
from peglight.extensions import csrf
from peglight.health.routes import blueprint as health_blueprint
from peglight.live.schemas import PostDecidedEventSchema
from peglight.media.routes import blueprint as media_blueprint
from peglight.posts.routes import blueprint as posts_blueprint
from peglight.reports.routes import blueprint as reports_blueprint
from peglight.social.routes import blueprint as social_blueprint

BLUEPRINTS = (
    accounts_blueprint,
    posts_blueprint,
    media_blueprint,
    social_blueprint,
    reports_blueprint,
    events_blueprint,
    health_blueprint,
)

ERROR_TABLE = "\n".join(
    f"| {code.status} | `{code.identifier}` | {code.message} |" for code in ErrorCode
)
DESCRIPTION = f"""\
## Images

Image URLs are absolute. An approved image needs no header. The image of a pending, rejected or \
removed post, and a pending avatar, need the owner's `Authorization: Bearer` header.

## Live updates

Connect Socket.IO to the API's address with \
`{{transports: ["websocket"], auth: {{token: <session token>}}}}`. An invalid token is refused \
with the connection error `unauthenticated`. The server emits `postDecided`, with a \
`PostDecidedEvent`, when a moderator decides one of the member's posts. Events are not replayed, \
so refetch after connecting. An open socket holds a server thread: close it when it is not needed. \
A server at its socket limit refuses the handshake with a 503.

## Pages

`/legal/terms`, `/legal/privacy` and `/legal/contact` are HTML pages for a browser.

## Errors

Every error is an `ErrorBody`. Any operation can fail with `rate_limited` or \
`service_unavailable`.

| Status | Code | Meaning |
|---|---|---|
{ERROR_TABLE}
"""


class PeglightApi(Api):
    ERROR_SCHEMA = ErrorBodySchema


def register_api(app: Flask) -> Api:
    api = PeglightApi(
        app,
        spec_kwargs={
            "title": "Peglight API",
            "version": "1",
            "openapi_version": "3.1.0",
            "info": {"description": DESCRIPTION},
        },
    )
    api.spec.components.security_scheme(
        SECURITY_SCHEME, {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    api.spec.components.schema("PostDecidedEvent", schema=PostDecidedEventSchema)
    for blueprint in BLUEPRINTS:
        # Bearer tokens are not sent automatically by a browser, so CSRF does not apply.
        csrf.exempt(blueprint)
        api.register_blueprint(blueprint)
    return api
