import { randomUUID } from "node:crypto";

import type {
  Account,
  Artist,
  ErrorBody,
  NewReport,
  PostDetail,
  UsageEvent,
} from "@/lib/api/generated/schemas";

export const MEMORY_API_URL = "https://api.peglight.test";

export type Member = Pick<Account, "id" | "displayName" | "profileChange" | "createdAt"> & {
  idToken: string;
  savedPostIds: Set<string>;
  followedIds: Set<string>;
  blockedIds: Set<string>;
};

export type StoredPost = Omit<PostDetail, "author" | "isSaved" | "saveCount"> & {
  authorId: string;
  idempotencyKey?: string;
};

export type BackendState = {
  members: Member[];
  memberIdsByToken: Map<string, string>;
  /** Newest first. */
  posts: StoredPost[];
  uploads: Map<string, Blob>;
  reports: (NewReport & { reporterId: string })[];
  events: UsageEvent[];
};

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorBody["code"],
  ) {
    super(code);
  }
}

export function createState(): BackendState {
  return {
    members: [],
    memberIdsByToken: new Map(),
    posts: [],
    uploads: new Map(),
    reports: [],
    events: [],
  };
}

export function addMember(state: BackendState, displayName: string, idToken = displayName): Member {
  const member: Member = {
    id: randomUUID(),
    displayName,
    idToken,
    profileChange: null,
    createdAt: new Date().toISOString(),
    savedPostIds: new Set(),
    followedIds: new Set(),
    blockedIds: new Set(),
  };
  state.members.push(member);
  return member;
}

export function issueToken(state: BackendState, member: Member): string {
  const token = randomUUID();
  state.memberIdsByToken.set(token, member.id);
  return token;
}

/** Adds an approved 5 × 5 pattern, unless `fields` say otherwise. */
export function addPost(
  state: BackendState,
  author: Member,
  fields: Pick<StoredPost, "title"> & Partial<StoredPost>,
): StoredPost {
  const id = randomUUID();
  const post: StoredPost = {
    id,
    authorId: author.id,
    kind: "pattern",
    category: "pets",
    imageUrl: `${MEMORY_API_URL}/media/${id}`,
    thumbnailUrl: `${MEMORY_API_URL}/media/${id}/thumbnail`,
    imageWidth: 400,
    imageHeight: 400,
    patternData: { width: 5, height: 5, codes: Array<string>(25).fill("A1") },
    beadTotal: 25,
    state: "approved",
    rejectReason: null,
    createdAt: new Date().toISOString(),
    reviewedAt: null,
    ...fields,
  };
  state.posts.unshift(post);
  return post;
}

export function getMember(state: BackendState, id: string): Member {
  const member = state.members.find((candidate) => candidate.id === id);
  if (!member) throw new HttpError(404, "not_found");
  return member;
}

export function isPublicTo(post: StoredPost, viewer: Member | undefined): boolean {
  return post.state === "approved" && !viewer?.blockedIds.has(post.authorId);
}

export function serializeArtist(state: BackendState, artist: Member, viewer?: Member): Artist {
  const { id, displayName, createdAt } = artist;
  return {
    id,
    displayName,
    createdAt,
    avatarUrl: null,
    followerCount: state.members.filter((member) => member.followedIds.has(id)).length,
    postCount: state.posts.filter((post) => post.authorId === id && post.state === "approved")
      .length,
    isFollowing: viewer?.followedIds.has(id) ?? false,
  };
}

export function serializePost(state: BackendState, post: StoredPost, viewer?: Member): PostDetail {
  return {
    ...post,
    author: serializeArtist(state, getMember(state, post.authorId), viewer),
    saveCount: state.members.filter((member) => member.savedPostIds.has(post.id)).length,
    isSaved: viewer?.savedPostIds.has(post.id) ?? false,
  };
}

export function serializeAccount(state: BackendState, member: Member): Account {
  const ownPosts = state.posts.filter((post) => post.authorId === member.id);
  return {
    ...serializeArtist(state, member),
    profileChange: member.profileChange,
    counts: {
      posts: ownPosts.length,
      pendingPosts: ownPosts.filter((post) => post.state === "pending").length,
      saved: member.savedPostIds.size,
      following: member.followedIds.size,
      blocked: member.blockedIds.size,
    },
  };
}
