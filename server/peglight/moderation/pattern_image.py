"""Draws a post's patternData as beads on the pegboard, so that moderators can review it."""

from PIL import Image, ImageColor, ImageDraw

from peglight.palette.colors import HEX_BY_CODE, PEGBOARD_HEX
from peglight.posts.models import PatternData

PEG_HEX = "#d9d1c0"
TARGET_EDGE = 1200
MIN_CELL_SIZE_WITH_HOLE = 7
SUPERSAMPLING = 4
RIM_BRIGHTNESS = 0.72


def render_pattern(pattern: PatternData) -> Image.Image:
    width, height = pattern["width"], pattern["height"]
    cell_size = TARGET_EDGE // (max(width, height) + 2)
    tiles = {code: render_cell(code, cell_size) for code in set(pattern["codes"])}
    # The image has a margin of one cell.
    image = Image.new("RGB", ((width + 2) * cell_size, (height + 2) * cell_size), PEGBOARD_HEX)
    for index, code in enumerate(pattern["codes"]):
        row, column = divmod(index, width)
        image.paste(tiles[code], ((column + 1) * cell_size, (row + 1) * cell_size))
    return image


def render_cell(code: str | None, cell_size: int) -> Image.Image:
    size = cell_size * SUPERSAMPLING
    center = (size / 2, size / 2)
    tile = Image.new("RGB", (size, size), PEGBOARD_HEX)
    draw = ImageDraw.Draw(tile)
    if code is None:
        draw.circle(center, size * 0.08, PEG_HEX)
    else:
        color = ImageColor.getrgb(HEX_BY_CODE[code])
        rim_color = tuple(round(channel * RIM_BRIGHTNESS) for channel in color)
        draw.circle(center, size * 0.53, rim_color)
        draw.circle(center, size * 0.495, color)
        if cell_size >= MIN_CELL_SIZE_WITH_HOLE:
            draw.circle(center, size * 0.15, rim_color)
            draw.circle(center, size * 0.1, PEGBOARD_HEX)
    return tile.reduce(SUPERSAMPLING)
