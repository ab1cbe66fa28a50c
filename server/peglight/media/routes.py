import uuid

from flask import Response
from flask_jwt_extended import verify_jwt_in_request
from werkzeug.datastructures import FileStorage

from peglight.accounts.authentication import get_member_id, get_viewer_id, limit_per_member
from peglight.common.api import SECURITY_BY_ACCESS, Access, ApiBlueprint
from peglight.common.errors import ApiError, ErrorCode
from peglight.extensions import limiter
from peglight.media import service
from peglight.media.models import Image, ImageState
from peglight.media.schemas import ImageUploadSchema, UploadedImageSchema
from peglight.media.storage import Variant

blueprint = ApiBlueprint("media", __name__, description="Image upload and download")

IMAGE_SCHEMA = {"type": "string", "contentMediaType": "image/jpeg"}
IMAGE_ERRORS = [ErrorCode.NOT_FOUND, ErrorCode.UNAUTHENTICATED]
# One feed page loads 20 thumbnails.
limit_downloads = limiter.limit("6000 per minute")


@blueprint.post("/media")
@blueprint.operation(
    "uploadImage",
    Access.MEMBER,
    errors=[
        ErrorCode.PAYLOAD_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.INVALID_IMAGE,
        ErrorCode.IMAGE_TOO_LARGE,
    ],
)
@limit_per_member("60 per hour")
@blueprint.arguments(ImageUploadSchema, location="files", as_kwargs=True)
@blueprint.response(201, UploadedImageSchema)
def upload_image(image: FileStorage) -> Image:
    """Upload an image for a post or an avatar.

    The key can be attached once, by the uploader, within 24 hours.
    """
    return service.create_upload(get_member_id(), image.read())


@blueprint.get("/media/<uuid:image_key>")
@blueprint.doc(security=SECURITY_BY_ACCESS[Access.OPTIONAL])
@blueprint.operation("getImage", Access.ANONYMOUS, errors=IMAGE_ERRORS)
@limit_downloads
@blueprint.response(200, IMAGE_SCHEMA, content_type="image/jpeg")
def get_image(image_key: uuid.UUID) -> Response:
    """Download an image.

    An approved image needs no header. Any other image needs its owner's bearer header, and is
    404 for everyone else.
    """
    return service.send_image(get_readable_image(image_key), Variant.FULL)


@blueprint.get("/media/<uuid:image_key>/thumbnail")
@blueprint.doc(security=SECURITY_BY_ACCESS[Access.OPTIONAL])
@blueprint.operation("getThumbnail", Access.ANONYMOUS, errors=IMAGE_ERRORS)
@limit_downloads
@blueprint.response(200, IMAGE_SCHEMA, content_type="image/jpeg")
def get_thumbnail(image_key: uuid.UUID) -> Response:
    """Download an image at 600 pixels or less. Access is the same as for the full image."""
    return service.send_image(get_readable_image(image_key), Variant.THUMBNAIL)


def get_readable_image(image_key: uuid.UUID) -> Image:
    """Check the token only for a private image, so an expired session never blanks the feed."""
    image = service.get_image(image_key)
    if image.state is not ImageState.PUBLIC:
        verify_jwt_in_request(optional=True)
        if image.owner_id != get_viewer_id():
            raise ApiError(ErrorCode.NOT_FOUND)
    return image
