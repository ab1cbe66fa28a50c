"""Image files in MEDIA_DIRECTORY. Paths derive from server-generated keys, never from uploads."""

import os
import uuid
from enum import StrEnum
from pathlib import Path

from flask import current_app


class Variant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_image_path(key: uuid.UUID, variant: Variant) -> Path:
    return Path(current_app.config["MEDIA_DIRECTORY"], key.hex[:2], f"{key.hex}-{variant}.jpg")


def write_image_files(key: uuid.UUID, contents: dict[Variant, bytes]) -> None:
    for variant, content in contents.items():
        path = get_image_path(key, variant)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())


def delete_image_files(key: uuid.UUID) -> None:
    for variant in Variant:
        get_image_path(key, variant).unlink(missing_ok=True)
