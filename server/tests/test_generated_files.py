"""Files that derive from another source must match it."""

from pathlib import Path

import pytest
from flask_migrate import downgrade, upgrade

from peglight.palette.colors import PALETTE_PATH
from scripts.write_openapi import OPENAPI_PATH, render_openapi_document

APP_PALETTE_PATH = Path(__file__).parents[2] / "assets/palette/mard.json"


def test_openapi_file_is_current():
    assert render_openapi_document() == OPENAPI_PATH.read_text(), "Run `npm run generate:api`"


def test_migrations_match_the_models(run_command):
    result = run_command("db", "check")
    assert result.exit_code == 0, result.output


def test_migrations_are_reversible(app, guest):
    with app.app_context():
        downgrade(revision="base")
        upgrade()
    assert guest.get("/posts").status_code == 200


@pytest.mark.skipif(not APP_PALETTE_PATH.exists(), reason="The server is checked out alone")
def test_palette_equals_the_apps():
    assert PALETTE_PATH.read_bytes() == APP_PALETTE_PATH.read_bytes()
