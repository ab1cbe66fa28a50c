import logging
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select, update

from peglight.common.models import get_current_time
from peglight.extensions import db
from peglight.media.models import Image, ImageState
from peglight.media.storage import delete_image_files

logger = logging.getLogger(__name__)

UNATTACHED_UPLOAD_LIFETIME = timedelta(hours=24)


@shared_task
def purge_deleted_images() -> None:
    """Delete the files of every deleted image. A failed deletion stays for the next run."""
    for key in db.session.scalars(select(Image.key).filter_by(state=ImageState.DELETED)).all():
        try:
            delete_image_files(key)
        except OSError as error:
            logger.error("Could not delete the files of image %s: %s", key, error)
            continue
        db.session.execute(delete(Image).filter_by(key=key))
        db.session.commit()


@shared_task
def expire_unattached_uploads() -> None:
    db.session.execute(
        update(Image)
        .filter_by(state=ImageState.UNATTACHED)
        .where(Image.created_at < get_current_time() - UNATTACHED_UPLOAD_LIFETIME)
        .values(state=ImageState.DELETED)
    )
    db.session.commit()
