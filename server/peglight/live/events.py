"""Emits Socket.IO events. Call these after the commit. Delivery is best-effort."""

import uuid
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from peglight.accounts.models import MemberSession
from peglight.extensions import db, socketio
from peglight.live.schemas import PostDecidedEventSchema
from peglight.posts.models import Post

# Publishing to an unresponsive Redis blocks, so it runs outside the request, in order.
emit_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="socketio-emit")


def get_session_room(session_id: uuid.UUID) -> str:
    return f"session:{session_id}"


def emit_post_decided(post: Post) -> None:
    # Rooms are per session, so a socket that outlives its sign-out receives nothing.
    session_ids = db.session.scalars(select(MemberSession.id).filter_by(member_id=post.author_id))
    payload = PostDecidedEventSchema().dump(post)
    for session_id in session_ids.all():
        emit_executor.submit(socketio.emit, "postDecided", payload, to=get_session_room(session_id))
