import uuid
from threading import BoundedSemaphore

from flask import Response, send_file
from sqlalchemy import select, update

from peglight.accounts.locks import lock_active_member
from peglight.common.errors import ApiError, ErrorCode
from peglight.extensions import db
from peglight.media.models import Image, ImageState
from peglight.media.processing import decode_image, encode_variants
from peglight.media.storage import Variant, delete_image_files, get_image_path, write_image_files

PUBLIC_CACHE_CONTROL = "private, max-age=3600"

# Bounds memory: processing an image takes up to 64 MB, and a worker has many threads.
processing_semaphore = BoundedSemaphore(4)


def create_upload(owner_id: uuid.UUID, content: bytes) -> Image:
    with processing_semaphore:
        pixels = decode_image(content)
        contents = encode_variants(pixels)
    width, height = pixels.size
    pixels.close()
    lock_active_member(owner_id)
    image = Image(owner_id=owner_id, width=width, height=height)
    db.session.add(image)
    # The row is committed first, so the cleanup job finds the files of an interrupted upload.
    db.session.commit()
    write_image_files(image.key, contents)
    if db.session.scalar(select(Image.state).filter_by(key=image.key)) is not ImageState.UNATTACHED:
        # The owner deleted their account meanwhile, and its cleanup job may have already run.
        delete_image_files(image.key)
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return image


def attach_upload(key: uuid.UUID, owner_id: uuid.UUID) -> None:
    """Claim an upload for one post or avatar."""
    attached_key = db.session.scalar(
        update(Image)
        .filter_by(key=key, owner_id=owner_id, state=ImageState.UNATTACHED)
        .values(state=ImageState.PRIVATE)
        .returning(Image.key)
    )
    if attached_key is None:
        raise ApiError(ErrorCode.UPLOAD_UNAVAILABLE)


def set_image_state(key: uuid.UUID | None, state: ImageState) -> None:
    if key is not None:
        db.session.execute(update(Image).filter_by(key=key).values(state=state))


def get_image(key: uuid.UUID) -> Image:
    image = db.session.get(Image, key)
    if image is None or image.state is ImageState.DELETED:
        raise ApiError(ErrorCode.NOT_FOUND)
    return image


def send_image(image: Image, variant: Variant) -> Response:
    try:
        response = send_file(get_image_path(image.key, variant), mimetype="image/jpeg")
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND) from error
    # Shared caches are excluded, because they would keep serving a deleted image.
    is_public = image.state is ImageState.PUBLIC
    response.headers["Cache-Control"] = PUBLIC_CACHE_CONTROL if is_public else "no-store"
    return response
