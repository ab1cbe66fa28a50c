"""Draws sheets of synthetic chart cells, degrades them as sharing does, and cuts out patches."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from random import Random

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFilter, ImageFont

from fonts import find_chinese_font_path, list_font_paths, load_font
from labels import Label, choose_label

# The same size as in lib/recognition/labels/labelReader.ts: one cell wide.
PATCH_WIDTH, PATCH_HEIGHT = 32, 20
# Extra samples on each side, for random shifts during training.
PATCH_MARGIN = 2
SHEET_SIDE = 7
CAP_HEIGHT_PER_EM = 0.72
MIN_CAP_HEIGHT_PIXELS = 4.2
LATIN_WATERMARK_CHARACTERS = "@abdegkmnrstuwxy&#/_() "
CHINESE_WATERMARK_CHARACTERS = [chr(code_point) for code_point in range(0x4E00, 0x7000, 7)]


@dataclass(frozen=True)
class Style:
    cell_size: int
    font: ImageFont.FreeTypeFont
    long_label_font: ImageFont.FreeTypeFont
    is_round: bool
    has_holes: bool
    is_aliased: bool
    outline_width: int
    # White text with a black outline on every fill, in place of an ink that suits the fill.
    has_fixed_ink: bool
    ink_threshold: float
    ink_opacity: float
    text_stretch: float
    # The horizontal shift for each unit of height: 0 for upright text, about 0.2 for italics.
    text_shear: float


def fit_font(path: Path, size: float, text: str, max_width: float) -> ImageFont.FreeTypeFont:
    return load_font(path, size * min(1, max_width / load_font(path, size).getlength(text)))


def choose_style(random: Random, cell_size: int, final_cell_size: float) -> Style:
    path = random.choice(list_font_paths())
    cap_height = max(random.triangular(0.18, 0.56, 0.3), MIN_CAP_HEIGHT_PIXELS / final_cell_size)
    size = cap_height * cell_size / CAP_HEIGHT_PER_EM
    long_label_font = fit_font(path, size, "G28", cell_size * random.uniform(0.8, 1.04))
    shrinks_with_length = random.random() < 0.5
    has_fixed_ink = random.random() < 0.12 and cell_size >= 18
    has_outline = has_fixed_ink or (random.random() < 0.05 and cell_size >= 24)
    return Style(
        cell_size=cell_size,
        font=fit_font(path, size, "G8", cell_size * 0.9)
        if shrinks_with_length
        else long_label_font,
        long_label_font=long_label_font,
        is_round=random.random() < 0.12,
        has_holes=random.random() < 0.05,
        is_aliased=random.random() < 0.04 and long_label_font.size >= 9,
        outline_width=max(1, round(size * random.uniform(0.04, 0.13))) if has_outline else 0,
        has_fixed_ink=has_fixed_ink,
        ink_threshold=random.uniform(100, 165),
        ink_opacity=random.choice([1, random.uniform(0.45, 1)]),
        text_stretch=random.choice([1, 1, random.uniform(0.72, 1.08)]),
        text_shear=random.uniform(0.1, 0.3) if random.random() < 0.12 else 0,
    )


def draw_blank_mark(draw: ImageDraw.ImageDraw, random: Random, size: int, fill: int) -> None:
    """Draw one of the ways in which tools mark an empty cell or a bead's hole."""
    shade = max(0, fill - random.randint(8, 110))
    center = size / 2
    mark = random.choice(["none"] * 3 + ["checkerboard", "dot", "ring", "dash", "slash", "cross"])
    if mark == "checkerboard":
        count = random.randint(2, 5)
        step, shade = size / count, max(0, fill - random.randint(6, 50))
        for row in range(count):
            for column in range(row % 2, count, 2):
                left, top = column * step, row * step
                draw.rectangle((left, top, left + step - 1, top + step - 1), shade)
    if mark == "dot":
        draw.circle((center, center), size * random.uniform(0.04, 0.25), shade)
    if mark == "ring":
        draw.circle((center, center), size * random.uniform(0.12, 0.45), outline=shade)
    inset = size * random.uniform(0, 0.35)
    if mark == "dash":
        half_length = size * random.uniform(0.08, 0.25)
        draw.line((center - half_length, center, center + half_length, center), shade)
    if mark in ("slash", "cross"):
        draw.line((inset, size - inset, size - inset, inset), shade)
    if mark == "cross":
        draw.line((inset, inset, size - inset, size - inset), shade)


def draw_text_mask(
    style: Style, text: str, offset: tuple[float, float], stroke_width: int
) -> Image.Image:
    """Draw `text` at `offset` cells from the center of a cell."""
    size = style.cell_size
    mask = Image.new("L", (round(size / style.text_stretch), size))
    draw = ImageDraw.Draw(mask)
    draw.fontmode = "1" if style.is_aliased else "L"
    font = style.font if len(text) < 3 else style.long_label_font
    baseline = size * (0.5 + offset[1]) + font.size * CAP_HEIGHT_PER_EM / 2
    position = (mask.width * (0.5 + offset[0]), baseline)
    draw.text(position, text, 255, font, anchor="ms", stroke_width=stroke_width)
    if style.text_shear:
        shear = (1, style.text_shear, -style.text_shear * size / 2, 0, 1, 0)
        mask = mask.transform(mask.size, Image.Transform.AFFINE, shear, Image.Resampling.BICUBIC)
    return mask.resize((size, size), Image.Resampling.LANCZOS)


def draw_watermark(image: Image.Image, random: Random, font_size: float, line_count: int) -> None:
    is_chinese = random.random() < 0.5
    path = find_chinese_font_path() if is_chinese else random.choice(list_font_paths())
    characters = CHINESE_WATERMARK_CHARACTERS if is_chinese else LATIN_WATERMARK_CHARACTERS
    font = load_font(path, font_size)
    mask = Image.new("L", image.size)
    for _ in range(line_count):
        text = "".join(random.choices(characters, k=2 + int(1.5 * image.width / font_size)))
        position = (-random.uniform(0, font_size), random.uniform(0.15, 0.85) * image.height)
        ImageDraw.Draw(mask).text(position, text, random.randint(30, 150), font, anchor="lm")
    mask = mask.rotate(random.uniform(-45, 45), Image.Resampling.BILINEAR)
    image.paste(random.choice([0, 110, 110, 255]), mask=mask)


def draw_cell(random: Random, style: Style, label: Label, fill: int, paper: int) -> Image.Image:
    size = style.cell_size
    cell = Image.new("L", (size, size), paper if style.is_round else fill)
    draw = ImageDraw.Draw(cell)
    if style.is_round:
        outline = random.choice([fill, fill // 2])
        draw.circle((size / 2, size / 2), size * random.uniform(0.43, 0.5), fill, outline)
    if style.has_holes:
        draw.circle((size / 2, size / 2), size * random.uniform(0.12, 0.2), (3 * fill + paper) // 4)
    if not label.text:
        draw_blank_mark(draw, random, size, fill)
        if random.random() < 0.3:
            draw_watermark(cell, random, size * random.uniform(0.25, 0.9), 1)
        return cell
    offset = (random.gauss(0, 0.015), random.gauss(0, 0.02))
    opaque_ink = 0 if fill > style.ink_threshold and not style.has_fixed_ink else 255
    if style.outline_width:
        outline_mask = draw_text_mask(style, label.text, offset, style.outline_width)
        outline_ink = 0 if style.has_fixed_ink else (255 - opaque_ink + fill) // 2
        cell.paste(outline_ink, mask=outline_mask)
    ink = round(fill + (opaque_ink - fill) * style.ink_opacity)
    cell.paste(ink, mask=draw_text_mask(style, label.text, offset, 0))
    return cell.rotate(90 * label.quarter_turns)


def draw_lines(sheet: Image.Image, random: Random, style: Style) -> None:
    draw = ImageDraw.Draw(sheet)
    line_width = round(style.cell_size * random.choice([0, 0.03, 0.05, 0.05, 0.1]))
    shade, heavy_shade = random.randint(0, 255), random.randint(0, 180)
    for index in range(SHEET_SIDE + 1) if line_width else []:
        offset = index * style.cell_size
        is_heavy = random.random() < 0.12
        line_style = (heavy_shade, line_width + 1) if is_heavy else (shade, line_width)
        draw.line((offset, 0, offset, sheet.height), *line_style)
        draw.line((0, offset, sheet.width, offset), *line_style)


def degrade_sheet(sheet: Image.Image, random: Random, final_cell_size: float) -> Image.Image:
    side = round(final_cell_size * SHEET_SIDE)
    filters = [Image.Resampling.BILINEAR, Image.Resampling.LANCZOS, Image.Resampling.BOX]
    sheet = sheet.resize((side, side), random.choice(filters))
    if random.random() < 0.4:
        sheet = sheet.filter(ImageFilter.GaussianBlur(final_cell_size * random.uniform(0, 0.045)))
    if random.random() < 0.6:
        buffer = BytesIO()
        sheet.save(buffer, "JPEG", quality=random.randint(35, 95))
        sheet = Image.open(buffer)
    return sheet


def generate_sheet(seed: int) -> tuple[NDArray[np.uint8], NDArray[np.uint8], NDArray[np.int64]]:
    """Return the patches, fill lumas and head classes of one sheet's cells."""
    random = Random(seed)
    final_cell_size = random.choice([random.uniform(10, 22), random.uniform(14, 40)])
    cell_size = round(final_cell_size * random.choice([1, random.uniform(1.2, 2.4)]))
    style = choose_style(random, cell_size, final_cell_size)
    is_padded, paper = random.random() < 0.3, random.randint(225, 255)

    sheet = Image.new("L", (cell_size * SHEET_SIDE,) * 2)
    labels = [choose_label(random, is_padded) for _ in range(SHEET_SIDE**2)]
    fills = [random.randint(0, 255)]
    for index, label in enumerate(labels):
        fills.append(random.choice([fills[-1], random.randint(0, 255), random.randint(170, 255)]))
        row, column = divmod(index, SHEET_SIDE)
        cell = draw_cell(random, style, label, fills[-1], paper)
        sheet.paste(cell, (column * cell_size, row * cell_size))
    draw_lines(sheet, random, style)
    if random.random() < 0.25:
        draw_watermark(sheet, random, cell_size * random.triangular(0.3, 2, 0.5), 3)

    sheet = degrade_sheet(sheet, random, final_cell_size)
    sheet = sheet.resize((PATCH_WIDTH * SHEET_SIDE,) * 2, Image.Resampling.BILINEAR)
    pixels = np.pad(np.asarray(sheet), PATCH_MARGIN, "edge")
    patch_shape = (PATCH_HEIGHT + 2 * PATCH_MARGIN, PATCH_WIDTH + 2 * PATCH_MARGIN)
    windows = np.lib.stride_tricks.sliding_window_view(pixels, patch_shape)
    patches = windows[(PATCH_WIDTH - PATCH_HEIGHT) // 2 :: PATCH_WIDTH, ::PATCH_WIDTH]
    return (
        patches.reshape(-1, *patch_shape),
        np.array(fills[1:], np.uint8),
        np.array([label.classes for label in labels], np.int64),
    )
