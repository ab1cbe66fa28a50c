import type { Artist, NewPost, PostDetail, PostSummary } from "@/lib/api/generated/schemas";
import type { Grid } from "@/lib/pattern/grid";

export type PostKind = PostSummary["kind"];
export type PostCategory = NonNullable<NewPost["category"]>;

/** A post with its `patternData` converted to cells. `grid` is null for a finished piece. */
export type FullPost = Omit<PostDetail, "patternData"> & { grid: Grid | null };

export const CATEGORY_LABELS: Record<PostCategory, string> = {
  characters: "Characters",
  pets: "Pets",
  food: "Food",
  scenery: "Scenery",
  games: "Games",
  ip: "IP",
};

export const CATEGORIES = Object.keys(CATEGORY_LABELS) as PostCategory[];

export function isFullPost(post: PostSummary | FullPost): post is FullPost {
  return "grid" in post;
}

export function setSaved<Post extends PostSummary>(post: Post, isSaved: boolean): Post {
  if (post.isSaved === isSaved) return post;
  return { ...post, isSaved, saveCount: post.saveCount + (isSaved ? 1 : -1) };
}

export function setFollowing(artist: Artist, isFollowing: boolean): Artist {
  if (artist.isFollowing === isFollowing) return artist;
  return { ...artist, isFollowing, followerCount: artist.followerCount + (isFollowing ? 1 : -1) };
}
