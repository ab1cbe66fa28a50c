"""What a cell can show, and the class that each output head of the network gives it."""

import json
from dataclasses import dataclass
from pathlib import Path
from random import Random
from string import ascii_uppercase, digits

PROJECT_ROOT = Path(__file__).resolve().parents[2]
PALETTE = json.loads((PROJECT_ROOT / "assets/palette/mard.json").read_text())
CODES: list[str] = [color["code"] for color in PALETTE]
SERIES = list(dict.fromkeys(code.rstrip(digits) for code in CODES))

BLANK, TEXT, OTHER_MARK = range(3)
OTHER_SERIES = len(SERIES)
THREE_DIGITS = 10
# Classes in each head: kind of content, series, tens digit and ones digit.
HEAD_SIZES = [3, len(SERIES) + 1, 11, 10]
IGNORED_CLASS = -100

SYMBOLS = "#%&*+=?@$<>OXSVWZ"


@dataclass(frozen=True)
class Label:
    text: str
    classes: tuple[int, int, int, int]
    quarter_turns: int = 0


def create_text_label(series: str, number: int, is_padded: bool) -> Label:
    series_class = SERIES.index(series) if series in SERIES else OTHER_SERIES
    text = f"{series}{number:02}" if is_padded else f"{series}{number}"
    return Label(text, (TEXT, series_class, min(number // 10, THREE_DIGITS), number % 10))


def choose_label(random: Random, is_padded: bool) -> Label:
    """Choose mostly palette codes, and some blanks, foreign codes, symbols and rotated codes."""
    code = random.choice(CODES)
    series = code.rstrip(digits)
    label = create_text_label(series, int(code[len(series) :]), is_padded)
    ignored = (IGNORED_CLASS,) * 3
    selector = random.random()
    if selector < 0.09:
        return Label("", (BLANK, *ignored))
    if selector < 0.14:
        return Label(label.text, (OTHER_MARK, *ignored), random.choice([1, 2, 2, 3]))
    if selector < 0.15:
        return Label(random.choice(SYMBOLS), (OTHER_MARK, *ignored))
    if selector < 0.21:
        foreign_series = random.choice(["", random.choice(ascii_uppercase), series])
        number = random.randint(1, random.choice([30, 99, 250]))
        return create_text_label(foreign_series, number, is_padded)
    return label
