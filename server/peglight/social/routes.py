import uuid
from typing import Any

from peglight.accounts.authentication import get_member_id, get_viewer_id
from peglight.accounts.models import Member
from peglight.common.api import Access, ApiBlueprint
from peglight.common.errors import ErrorCode
from peglight.common.pagination import Page, PageQuerySchema
from peglight.posts import queries
from peglight.posts.schemas import PostPageSchema
from peglight.social import artists, service
from peglight.social.schemas import ArtistPageSchema, ArtistSchema, BlockedUserPageSchema

blueprint = ApiBlueprint("social", __name__, description="Artists, saves, follows and blocks")


@blueprint.get("/artists/<uuid:artist_id>")
@blueprint.operation("getArtist", Access.OPTIONAL, errors=[ErrorCode.NOT_FOUND])
@blueprint.response(200, ArtistSchema)
def get_artist(artist_id: uuid.UUID) -> Member:
    """Get a public profile. An artist who is banned, or blocked by the caller, is 404."""
    return artists.get_artist(artist_id, get_viewer_id())


@blueprint.get("/saves")
@blueprint.operation("listSavedPosts", Access.MEMBER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PostPageSchema)
def list_saved_posts(page: dict[str, Any]) -> Page:
    """List the caller's saved posts, most recently saved first."""
    return queries.list_saved_posts(get_member_id(), **page)


@blueprint.put("/saves/<uuid:post_id>")
@blueprint.operation("savePost", Access.MEMBER, errors=[ErrorCode.NOT_FOUND])
@blueprint.response(204)
def save_post(post_id: uuid.UUID) -> None:
    """Save an approved post. Idempotent."""
    service.save_post(get_member_id(), post_id)


@blueprint.delete("/saves/<uuid:post_id>")
@blueprint.operation("unsavePost", Access.MEMBER)
@blueprint.response(204)
def unsave_post(post_id: uuid.UUID) -> None:
    """Remove a save. Idempotent."""
    service.unsave_post(get_member_id(), post_id)


@blueprint.get("/follows")
@blueprint.operation("listFollowedArtists", Access.MEMBER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ArtistPageSchema)
def list_followed_artists(page: dict[str, Any]) -> Page:
    """List the artists whom the caller follows, most recently followed first."""
    return artists.list_followed_artists(get_member_id(), **page)


@blueprint.put("/follows/<uuid:artist_id>")
@blueprint.operation(
    "followArtist",
    Access.MEMBER,
    errors=[ErrorCode.FOLLOW_NOT_ALLOWED, ErrorCode.NOT_FOUND, ErrorCode.OWN_CONTENT],
)
@blueprint.response(204)
def follow_artist(artist_id: uuid.UUID) -> None:
    """Follow an artist. Idempotent."""
    service.follow_artist(get_member_id(), artist_id)


@blueprint.delete("/follows/<uuid:artist_id>")
@blueprint.operation("unfollowArtist", Access.MEMBER)
@blueprint.response(204)
def unfollow_artist(artist_id: uuid.UUID) -> None:
    """Stop following an artist. Idempotent."""
    service.unfollow_artist(get_member_id(), artist_id)


@blueprint.get("/blocks")
@blueprint.operation("listBlockedUsers", Access.MEMBER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, BlockedUserPageSchema)
def list_blocked_users(page: dict[str, Any]) -> Page:
    """List the members whom the caller blocks, most recently blocked first."""
    return artists.list_blocked_members(get_member_id(), **page)


@blueprint.put("/blocks/<uuid:user_id>")
@blueprint.operation(
    "blockUser", Access.MEMBER, errors=[ErrorCode.NOT_FOUND, ErrorCode.OWN_CONTENT]
)
@blueprint.response(204)
def block_user(user_id: uuid.UUID) -> None:
    """Hide a member's profile and posts, and remove the follows between the two. Idempotent."""
    service.block_member(get_member_id(), user_id)


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.operation("unblockUser", Access.MEMBER)
@blueprint.response(204)
def unblock_user(user_id: uuid.UUID) -> None:
    """Remove a block. Follows are not restored. Idempotent."""
    service.unblock_member(get_member_id(), user_id)
