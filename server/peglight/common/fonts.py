"""Serves the app's two typefaces to the HTML pages."""

import fontpkg
from flask import Blueprint, Response, send_file

blueprint = Blueprint("fonts", __name__)

FONT_MAX_AGE_SECONDS = 30 * 24 * 60 * 60


@blueprint.get("/fonts/<any(inter, nunito):family>.ttf")
def get_font(family: str) -> Response:
    return send_file(fontpkg.path(family), mimetype="font/ttf", max_age=FONT_MAX_AGE_SECONDS)
