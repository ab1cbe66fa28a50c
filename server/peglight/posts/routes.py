import uuid
from typing import Any

from peglight.accounts.authentication import get_member_id, get_viewer_id, limit_per_member
from peglight.common.api import Access, ApiBlueprint
from peglight.common.errors import ErrorCode
from peglight.common.pagination import Page, PageQuerySchema
from peglight.posts import queries, service
from peglight.posts.models import Post
from peglight.posts.schemas import FeedQuerySchema, NewPostSchema, PostDetailSchema, PostPageSchema
from peglight.social.artists import get_artist

blueprint = ApiBlueprint("posts", __name__, description="Patterns and finished pieces")


@blueprint.get("/posts")
@blueprint.operation("listPosts", Access.OPTIONAL)
@blueprint.arguments(FeedQuerySchema, location="query")
@blueprint.response(200, PostPageSchema)
def list_posts(query: dict[str, Any]) -> Page:
    """List approved posts, most recently approved first, without the artists the caller blocks."""
    return queries.list_feed(get_viewer_id(), **query)


@blueprint.post("/posts")
@blueprint.operation(
    "publishPost",
    Access.MEMBER,
    errors=[
        ErrorCode.NOT_FOUND,
        ErrorCode.UPLOAD_UNAVAILABLE,
        ErrorCode.DAILY_LIMIT_REACHED,
        ErrorCode.RATE_LIMITED,
    ],
)
# The outer guard counts attempts, so it leaves room for retries. publish_post counts posts.
@limit_per_member(f"{service.DAILY_POST_LIMIT * 5} per day")
@blueprint.arguments(NewPostSchema)
@blueprint.response(201, PostDetailSchema)
def publish_post(body: dict[str, Any]) -> Post:
    """Submit a post for review.

    A pattern needs `category` and `patternData`, and a finished piece takes neither. Repeating an
    `idempotencyKey` returns the first post unchanged, or 404 if it has since been deleted.
    """
    post_id = service.publish_post(get_member_id(), service.PostDraft(**body))
    return queries.get_post_detail(post_id, get_member_id())


@blueprint.get("/posts/<uuid:post_id>")
@blueprint.operation("getPost", Access.OPTIONAL, errors=[ErrorCode.NOT_FOUND])
@blueprint.response(200, PostDetailSchema)
def get_post(post_id: uuid.UUID) -> Post:
    """Get an approved post, or one of the caller's own."""
    return queries.get_post_detail(post_id, get_viewer_id())


@blueprint.delete("/posts/<uuid:post_id>")
@blueprint.operation("deletePost", Access.MEMBER, errors=[ErrorCode.NOT_FOUND])
@blueprint.response(204)
def delete_post(post_id: uuid.UUID) -> None:
    """Delete the caller's post with its image and saves. Idempotent."""
    service.delete_post(post_id, get_member_id())


@blueprint.get("/account/posts")
@blueprint.operation("listOwnPosts", Access.MEMBER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PostPageSchema)
def list_own_posts(page: dict[str, Any]) -> Page:
    """List the caller's pending, approved, rejected and removed posts, newest first."""
    return queries.list_own_posts(get_member_id(), **page)


@blueprint.get("/artists/<uuid:artist_id>/posts")
@blueprint.operation("listArtistPosts", Access.OPTIONAL, errors=[ErrorCode.NOT_FOUND])
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PostPageSchema)
def list_artist_posts(page: dict[str, Any], artist_id: uuid.UUID) -> Page:
    """List an artist's approved posts of both kinds."""
    artist = get_artist(artist_id, get_viewer_id())
    return queries.list_feed(get_viewer_id(), author_id=artist.id, **page)
