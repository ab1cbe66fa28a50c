"""Files that derive from another source must match it."""

from pathlib import Path

import pytest

from peglight.palette.colors import PALETTE_PATH
from scripts.write_openapi import OPENAPI_PATH, render_openapi_document

APP_PALETTE_PATH = Path(__file__).parents[2] / "assets/palette/mard.json"


def test_openapi_file_is_current():
    assert render_openapi_document() == OPENAPI_PATH.read_text(), "Run `npm run generate:api`"


@pytest.mark.skipif(not APP_PALETTE_PATH.exists(), reason="The server is checked out alone")
def test_palette_equals_the_apps():
    assert PALETTE_PATH.read_bytes() == APP_PALETTE_PATH.read_bytes()
