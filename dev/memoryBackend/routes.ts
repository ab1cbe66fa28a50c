import { randomUUID } from "node:crypto";

import { addDays } from "date-fns";

import { MAX_DAILY_POSTS } from "@/constants/limits";
import {
  NewPost,
  NewReport,
  ProfileUpdate,
  SignInRequest,
  UsageEvent,
  type Account,
  type Artist,
  type ArtistPage,
  type PostDetail,
  type PostPage,
  type Report,
  type Session,
  type UploadedImage,
} from "@/lib/api/generated/schemas";

import {
  addMember,
  addPost,
  getMember,
  HttpError,
  isPublicTo,
  issueToken,
  serializeAccount,
  serializeArtist,
  serializePost,
  type BackendState,
  type Member,
  type StoredPost,
} from "./state";

type RouteRequest = {
  state: BackendState;
  token: string | undefined;
  viewer: Member | undefined;
  /** The path's `:id`. */
  id: string;
  query: URLSearchParams;
  body: unknown;
};

export const PAGE_SIZE = 20;

function requireMember({ viewer }: RouteRequest): Member {
  if (!viewer) throw new HttpError(401, "unauthenticated");
  return viewer;
}

function listPosts(request: RouteRequest, isListed: (post: StoredPost) => boolean): PostPage {
  const { state, viewer, query } = request;
  const posts = state.posts.filter(isListed);
  const start = Number(query.get("cursor"));
  const end = start + PAGE_SIZE;
  return {
    items: posts.slice(start, end).map((post) => serializePost(state, post, viewer)),
    nextCursor: end < posts.length ? String(end) : null,
  };
}

function listArtists({ state, viewer }: RouteRequest, ids: Set<string>): ArtistPage {
  const items = [...ids].map((id) => serializeArtist(state, getMember(state, id), viewer));
  return { items, nextCursor: null };
}

function matchesFeedQuery(post: StoredPost, request: RouteRequest): boolean {
  const { kind, category, search = "", following } = Object.fromEntries(request.query);
  return (
    isPublicTo(post, request.viewer) &&
    (!kind || post.kind === kind) &&
    (!category || post.category === category) &&
    post.title.toLowerCase().includes(search.toLowerCase()) &&
    (!following || requireMember(request).followedIds.has(post.authorId))
  );
}

function getVisiblePost({ state, viewer, id }: RouteRequest): StoredPost {
  const post = state.posts.find((candidate) => candidate.id === id);
  if (post && (isPublicTo(post, viewer) || post.authorId === viewer?.id)) return post;
  throw new HttpError(404, "not_found");
}

function publishPost(request: RouteRequest): StoredPost {
  const { state } = request;
  const author = requireMember(request);
  const { imageKey, category = null, patternData = null, ...fields } = NewPost.parse(request.body);
  const ownPosts = state.posts.filter((post) => post.authorId === author.id);
  const earlierPost = ownPosts.find((post) => post.idempotencyKey === fields.idempotencyKey);
  if (earlierPost) return earlierPost;
  if (ownPosts.length >= MAX_DAILY_POSTS) throw new HttpError(429, "daily_limit_reached");
  if (!state.uploads.has(imageKey)) throw new HttpError(409, "upload_unavailable");
  return addPost(state, author, { ...fields, category, patternData, state: "pending" });
}

/** By method and path. A handler that returns nothing answers with a 204. */
export const ROUTES: Record<string, (request: RouteRequest) => unknown> = {
  "POST /auth/session"({ state, body }): Session {
    const { idToken } = SignInRequest.parse(body);
    const member =
      state.members.find((candidate) => candidate.idToken === idToken) ?? addMember(state, idToken);
    return {
      token: issueToken(state, member),
      expiresAt: addDays(new Date(), 180).toISOString(),
      account: serializeAccount(state, member),
    };
  },
  "DELETE /auth/session": ({ state, token = "" }) => void state.memberIdsByToken.delete(token),
  "GET /account": (request): Account => serializeAccount(request.state, requireMember(request)),
  "PATCH /account"(request): Account {
    const member = requireMember(request);
    const { displayName = null } = ProfileUpdate.parse(request.body);
    member.profileChange = { state: "pending", displayName, avatarUrl: null, rejectReason: null };
    return serializeAccount(request.state, member);
  },
  "DELETE /account"(request) {
    const { state } = request;
    const { id } = requireMember(request);
    state.members = state.members.filter((member) => member.id !== id);
    state.posts = state.posts.filter((post) => post.authorId !== id);
  },

  "GET /posts": (request) => listPosts(request, (post) => matchesFeedQuery(post, request)),
  "GET /posts/:id": (request): PostDetail =>
    serializePost(request.state, getVisiblePost(request), request.viewer),
  "POST /posts": (request): PostDetail => serializePost(request.state, publishPost(request)),
  "DELETE /posts/:id"(request) {
    const { state, id } = request;
    const { id: authorId } = requireMember(request);
    state.posts = state.posts.filter((post) => post.id !== id || post.authorId !== authorId);
  },
  "GET /account/posts"(request) {
    const { id } = requireMember(request);
    return listPosts(request, (post) => post.authorId === id);
  },
  "POST /media"(request): UploadedImage {
    requireMember(request);
    const imageKey = randomUUID();
    request.state.uploads.set(imageKey, (request.body as FormData).get("image") as Blob);
    return { imageKey };
  },

  "GET /artists/:id"({ state, viewer, id }): Artist {
    if (viewer?.blockedIds.has(id)) throw new HttpError(404, "not_found");
    return serializeArtist(state, getMember(state, id), viewer);
  },
  "GET /artists/:id/posts": (request) =>
    listPosts(request, (post) => post.authorId === request.id && isPublicTo(post, request.viewer)),

  "GET /saves"(request) {
    const member = requireMember(request);
    return listPosts(
      request,
      (post) => member.savedPostIds.has(post.id) && isPublicTo(post, member),
    );
  },
  "PUT /saves/:id": (request) =>
    void requireMember(request).savedPostIds.add(getVisiblePost(request).id),
  "DELETE /saves/:id": (request) => void requireMember(request).savedPostIds.delete(request.id),
  "GET /follows": (request) => listArtists(request, requireMember(request).followedIds),
  "PUT /follows/:id": (request) => void requireMember(request).followedIds.add(request.id),
  "DELETE /follows/:id": (request) => void requireMember(request).followedIds.delete(request.id),
  "GET /blocks": (request) => listArtists(request, requireMember(request).blockedIds),
  "PUT /blocks/:id"(request) {
    const member = requireMember(request);
    member.blockedIds.add(request.id);
    member.followedIds.delete(request.id);
    getMember(request.state, request.id).followedIds.delete(member.id);
  },
  "DELETE /blocks/:id": (request) => void requireMember(request).blockedIds.delete(request.id),

  "POST /reports"(request): Report {
    const report = { ...NewReport.parse(request.body), reporterId: requireMember(request).id };
    const isRepeated = request.state.reports.some(
      ({ reporterId, postId, reportedUserId }) =>
        reporterId === report.reporterId &&
        postId === report.postId &&
        reportedUserId === report.reportedUserId,
    );
    if (isRepeated) throw new HttpError(409, "report_already_open");
    request.state.reports.push(report);
    const now = new Date();
    const dueAt = addDays(now, 1).toISOString();
    return { id: randomUUID(), state: "open", createdAt: now.toISOString(), dueAt };
  },
  "POST /events": ({ state, body }) => void state.events.push(UsageEvent.parse(body)),
};
