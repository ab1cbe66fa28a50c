from typing import Any

from flask import request
from flask_smorest.fields import Upload
from marshmallow import fields

from peglight.common.schemas import ApiSchema, describe
from peglight.media.storage import Variant


class ImageUrl(fields.String):
    """Serializes the image key in `attribute` as the absolute URL of one variant."""

    def __init__(self, attribute: str, variant: Variant, **kwargs: Any) -> None:
        super().__init__(required=True, **kwargs)
        self.key_attribute = attribute
        self.path_suffix = "/thumbnail" if variant is Variant.THUMBNAIL else ""

    def get_value(self, obj: Any, *_args: Any, **_kwargs: Any) -> Any:
        key = getattr(obj, self.key_attribute)
        return None if key is None else f"{request.url_root}media/{key}{self.path_suffix}"


class ImageUploadSchema(ApiSchema):
    image = Upload(
        required=True,
        metadata=describe("JPEG, PNG or WebP, at most 1.5 MiB and 2048 pixels on the long edge."),
    )


class UploadedImageSchema(ApiSchema):
    image_key = fields.UUID(required=True, attribute="key")
