"""The training fonts, all openly licensed, as Debian 12 installs them."""

from functools import cache
from pathlib import Path

from PIL import ImageFont

FONT_DIRECTORY = Path("/usr/share/fonts")

# Debian package, file name pattern, styles, and the relative frequency of each style.
FONT_FAMILIES = [
    ("fonts-inter", "Inter-{}.otf", "Regular Medium SemiBold Bold ExtraBold", 3),
    ("fonts-roboto-unhinted", "Roboto-{}.ttf", "Light Regular Medium Bold Black", 2),
    ("fonts-roboto-unhinted", "RobotoCondensed-{}.ttf", "Regular Bold", 1),
    ("fonts-liberation2", "LiberationSans-{}.ttf", "Regular Bold", 6),
    ("fonts-liberation2", "LiberationMono-{}.ttf", "Regular Bold", 2),
    ("fonts-liberation2", "LiberationSerif-{}.ttf", "Regular Bold", 1),
    ("fonts-dejavu-core", "DejaVu{}.ttf", "Sans Sans-Bold SansMono SansMono-Bold", 2),
    ("fonts-dejavu-core", "DejaVu{}.ttf", "Serif Serif-Bold", 1),
    ("fonts-open-sans", "OpenSans-{}.ttf", "Regular Semibold Bold", 2),
    ("fonts-lato", "Lato-{}.ttf", "Regular Bold", 1),
    ("fonts-crosextra-carlito", "Carlito-{}.ttf", "Regular Bold", 1),
    ("fonts-jetbrains-mono", "JetBrainsMono-{}.ttf", "Regular Medium Bold", 2),
    ("fonts-firacode", "FiraCode-{}.ttf", "Regular Medium Bold", 2),
    ("fonts-noto-mono", "NotoSansMono-{}.ttf", "Regular Bold", 3),
    ("fonts-hack", "Hack-{}.ttf", "Regular Bold", 1),
    ("fonts-inconsolata", "{}.otf", "Inconsolata", 1),
    ("fonts-wqy-microhei", "{}.ttc", "wqy-microhei", 2),
    ("fonts-cantarell", "Cantarell-{}.otf", "Regular Bold", 1),
    ("fonts-comic-neue", "ComicNeue-{}.otf", "Bold", 1),
    ("fonts-play", "Play-{}.ttf", "Regular Bold", 1),
    ("fonts-jura", "Jura-{}.otf", "Bold", 1),
    ("fonts-oxygen", "Oxygen{}.ttf", "-Sans -Sans-Bold Mono-Regular", 1),
    ("fonts-manrope", "Manrope-{}.ttf", "Regular Bold", 1),
    ("fonts-league-spartan", "LeagueSpartan-{}.otf", "Medium Bold", 1),
    ("fonts-quicksand", "Quicksand-{}.ttf", "Medium Bold", 1),
    ("fonts-terminus", "TerminusTTF-{}.ttf", "4.46.0", 2),
]


@cache
def list_font_paths() -> list[Path]:
    """Return each font's path, repeated by its frequency."""
    paths: list[Path] = []
    for package, pattern, styles, frequency in FONT_FAMILIES:
        for style in styles.split():
            file_name = pattern.format(style)
            matches = sorted(FONT_DIRECTORY.rglob(file_name))
            if not matches:
                raise FileNotFoundError(f"{file_name} not found: install the package {package}")
            paths += [matches[-1]] * frequency
    return paths


def find_chinese_font_path() -> Path:
    return next(path for path in list_font_paths() if path.stem == "wqy-microhei")


def load_font(path: Path, size: float) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(path, size, layout_engine=ImageFont.Layout.BASIC)
