import type { QueryKey } from "@tanstack/react-query";

const POST_LISTS = ["community", "postLists"];
const FEEDS = [...POST_LISTS, "feed"];
const POSTS = ["community", "post"];
const ARTISTS = ["community", "artist"];

/** Everything under `all` belongs to the current session, and is dropped when it ends. */
export const communityQueryKeys = {
  all: ["community"],
  account: ["community", "account"],
  followedArtists: ["community", "followedArtists"],
  blockedUsers: ["community", "blockedUsers"],
  postLists: POST_LISTS,
  ownPosts: [...POST_LISTS, "own"],
  savedPosts: [...POST_LISTS, "saved"],
  artistPosts: (artistId: string): QueryKey => [...POST_LISTS, "artist", artistId],
  feeds: FEEDS,
  feed: (filters: object): QueryKey => [...FEEDS, filters],
  storedFeed: (key: string): QueryKey => [...POST_LISTS, "storedFeed", key],
  posts: POSTS,
  post: (id: string): QueryKey => [...POSTS, id],
  artists: ARTISTS,
  artist: (id: string): QueryKey => [...ARTISTS, id],
};
