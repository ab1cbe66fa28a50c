from flask import Blueprint, render_template

blueprint = Blueprint("legal", __name__, url_prefix="/legal")


@blueprint.get("/<any(terms, privacy, contact):page>")
def show_page(page: str) -> str:
    return render_template(f"legal/{page}.html", page=page)
