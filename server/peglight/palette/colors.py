"""The chart's colors. mard.json is a copy of the app's file, and a test keeps the two equal."""

import json
from pathlib import Path

PALETTE_PATH = Path(__file__).with_name("mard.json")

HEX_BY_CODE: dict[str, str] = {
    color["code"]: color["hex"] for color in json.loads(PALETTE_PATH.read_bytes())
}
PEGBOARD_HEX = "#f5f0e8"
