"""Fills an empty database, in one transaction, with a feed and a moderation queue."""

import uuid
from datetime import timedelta
from itertools import cycle
from random import Random

from PIL.Image import Image as PillowImage
from sqlalchemy import select

from dev.logins import MODERATOR_EMAIL
from dev.seed import catalog
from dev.seed.art import convert_emoji, render_finished_piece
from peglight.accounts.models import Member, ProfileChange
from peglight.common.models import get_current_time
from peglight.extensions import db
from peglight.identity.verifier import Provider
from peglight.media.models import Image, ImageState
from peglight.media.processing import encode_variants
from peglight.media.storage import write_image_files
from peglight.moderation.models import Moderator
from peglight.moderation.pattern_image import render_pattern
from peglight.posts.models import Post, PostCategory, PostKind, PostState
from peglight.posts.service import count_beads
from peglight.reports.models import Report, ReportReason
from peglight.reports.service import REPORT_DEADLINE
from peglight.social.models import Follow, Save

CRAFTER_COUNT = 130
random = Random(291)


def seed_community() -> None:
    if db.session.scalar(select(Member.id).limit(1)) is not None:
        return
    db.session.add_all([Moderator(email=MODERATOR_EMAIL), Moderator(email="second@example.com")])
    member, _ = (add_member(subject, *art) for subject, art in catalog.TEST_MEMBERS.items())
    artists = [add_member(f"artist-{name}", emoji, name) for emoji, name in catalog.ARTISTS]
    crafters = [
        add_member(f"crafter-{number}", None, f"Sample crafter {number}")
        for number in range(1, CRAFTER_COUNT + 1)
    ]

    posts = add_feed(artists)
    posts.append(add_post(member, "🐥", "Spring chick", PostCategory.PETS, age_hours=400))
    for post in posts:
        add_saves(post, random.sample(crafters, random.randint(5, CRAFTER_COUNT)))
    for artist in [*artists, member]:
        add_follows(artist, random.sample(crafters, random.randint(12, CRAFTER_COUNT)))
    for post in posts[2:14:3]:
        add_saves(post, [member])
    for artist in artists[1:3]:
        add_follows(artist, [member])

    add_queue(member, artists, crafters, posts)
    db.session.commit()


def add_feed(artists: list[Member]) -> list[Post]:
    """Add the approved posts, with the categories interleaved."""
    entries: list[tuple[str, str, PostCategory | None]] = [
        (emoji, title, category)
        for row in zip(*catalog.PATTERNS.values(), strict=True)
        for (emoji, title), category in zip(row, catalog.PATTERNS, strict=True)
    ]
    entries += [(emoji, title, None) for emoji, title in catalog.FINISHED_PIECES]
    return [
        add_post(author, *entry, age_hours=30 + 6 * index)
        for index, (entry, author) in enumerate(zip(entries, cycle(artists)))
    ]


def add_queue(
    member: Member, artists: list[Member], crafters: list[Member], posts: list[Post]
) -> None:
    add_post(artists[0], "🦀", "Beach crab", PostCategory.PETS, 21, PostState.PENDING)
    add_post(member, "🧁", "Birthday cupcake", PostCategory.FOOD, 5, PostState.PENDING)
    add_post(artists[3], "🌺", "Hibiscus hair clip", None, 2, PostState.PENDING)
    rejected_post = add_post(member, "🎈", "Red balloon", None, 90, PostState.REJECTED)
    rejected_post.reject_reason = "Please retake the photo so the whole piece is in view."

    avatar = add_image(crafters[0], render_pattern(convert_emoji("🐨", 21)), ImageState.PRIVATE)
    db.session.add(
        ProfileChange(
            member_id=crafters[0].id,
            display_name="Sample crafter Koala",
            avatar_key=avatar.key,
            created_at=get_current_time() - timedelta(hours=3),
        )
    )
    note = "This looks like a pattern from my shop, with the colors changed."
    add_report(crafters[1], ReportReason.COPYRIGHT, note, 26, post_id=posts[9].id)
    note = "Keeps posting the same design."
    add_report(crafters[2], ReportReason.SPAM, note, 1, reported_user_id=artists[4].id)


def add_member(subject: str, avatar_emoji: str | None, name: str) -> Member:
    member = Member(id=uuid.uuid4(), provider=Provider.GOOGLE, subject=subject, display_name=name)
    if avatar_emoji is not None:
        avatar = render_pattern(convert_emoji(avatar_emoji, 21))
        member.avatar_key = add_image(member, avatar, ImageState.PUBLIC).key
    db.session.add(member)
    return member


def add_image(owner: Member, picture: PillowImage, state: ImageState) -> Image:
    image = Image(owner_id=owner.id, state=state, width=picture.width, height=picture.height)
    db.session.add(image)
    db.session.flush()
    write_image_files(image.key, encode_variants(picture))
    return image


def add_post(
    author: Member,
    emoji: str,
    title: str,
    category: PostCategory | None,
    age_hours: int,
    state: PostState = PostState.APPROVED,
) -> Post:
    """Add a pattern, or a finished piece if `category` is None."""
    pattern = convert_emoji(emoji, 36 if category is PostCategory.IP else 29)
    is_pattern = category is not None
    picture = render_pattern(pattern) if is_pattern else render_finished_piece(pattern, random)
    image_state = ImageState.PUBLIC if state is PostState.APPROVED else ImageState.PRIVATE
    created_at = get_current_time() - timedelta(hours=age_hours)
    post = Post(
        author_id=author.id,
        idempotency_key=uuid.uuid4(),
        kind=PostKind.PATTERN if is_pattern else PostKind.FINISHED,
        title=title,
        category=category,
        image_key=add_image(author, picture, image_state).key,
        pattern_data=pattern if is_pattern else None,
        bead_total=count_beads(pattern) if is_pattern else None,
        state=state,
        created_at=created_at,
        reviewed_at=None if state is PostState.PENDING else created_at + timedelta(hours=1),
    )
    db.session.add(post)
    db.session.flush()
    return post


def add_saves(post: Post, members: list[Member]) -> None:
    db.session.add_all(Save(post_id=post.id, member_id=member.id) for member in members)
    post.save_count += len(members)


def add_follows(artist: Member, members: list[Member]) -> None:
    db.session.add_all(Follow(artist_id=artist.id, follower_id=member.id) for member in members)
    artist.follower_count += len(members)


def add_report(
    reporter: Member, reason: ReportReason, note: str, age_hours: int, **target: uuid.UUID
) -> None:
    created_at = get_current_time() - timedelta(hours=age_hours)
    db.session.add(
        Report(
            reporter_id=reporter.id,
            reason=reason,
            note=note,
            created_at=created_at,
            due_at=created_at + REPORT_DEADLINE,
            **target,
        )
    )
