/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import {
  Account,
  Artist,
  ArtistPage,
  BlockedUserPage,
  Health,
  PostDetail,
  PostPage,
  Report,
  Session,
  UploadedImage
} from './schemas';
import type {
  ImageUpload,
  ListArtistPostsParams,
  ListBlockedUsersParams,
  ListFollowedArtistsParams,
  ListOwnPostsParams,
  ListPostsParams,
  ListSavedPostsParams,
  NewPost,
  NewReport,
  ProfileUpdate,
  SignInRequest,
  UsageEvent
} from './schemas';

import { sendRequest } from '../sendRequest.ts';
const getHeaders = (...sources: (RequestInit['headers'] | Record<string, string | number | boolean | bigint | readonly string[] | undefined>)[]) => {
  const seen = new Set<string>();
  const layers: [string, string | readonly string[]][][] = [];
  for (const source of sources.reverse()) {
    if (!source) continue;
    const entries = source instanceof Headers
      ? source.entries()
      : Symbol.iterator in source
        ? Array.from(source as Iterable<Iterable<string>>, (entry) => Array.from(entry) as [string, string])
        : Object.entries<string | number | boolean | bigint | readonly string[] | undefined>(source);
    const layer: [string, string | readonly string[]][] = [];
    for (const [name, value] of entries) {
      if (value !== undefined && !seen.has(name.toLowerCase())) layer.push([name, typeof value === 'object' ? value : String(value)]);
    }
    for (const [name] of layer) seen.add(name.toLowerCase());
    layers.push(layer);
  }
  return Object.fromEntries(layers.reverse().flat()) as Extract<RequestInit['headers'], Record<string, unknown>>;
};

export const getSignInUrl = () => {




  return `/auth/session`
}

/**
 * The first sign-in creates the account with a generated public name, such as "Crafter 4821".
 * @summary Exchange a provider's ID token for a 180-day session.
 */
export const signIn = async (signInRequest: SignInRequest, options?: Parameters<typeof sendRequest>[1]): Promise<Session> => {

  return sendRequest<Session>(getSignInUrl(),
  {
    ...options,
    method: 'POST',
    headers: getHeaders({ 'Content-Type': 'application/json' }, options?.headers),
    body: JSON.stringify(signInRequest),
    schema: Session
  }
);}



export const getSignOutUrl = () => {




  return `/auth/session`
}

/**
 * @summary End the caller's session. Other devices stay signed in.
 */
export const signOut = async ( options?: Parameters<typeof sendRequest>[1]): Promise<void> => {

  return sendRequest<void>(getSignOutUrl(),
  {
    ...options,
    method: 'DELETE'


  }
);}



export const getGetAccountUrl = () => {




  return `/account`
}

/**
 * @summary Get the caller's public profile, the change under review and the sizes of their lists.
 */
export const getAccount = async ( options?: Parameters<typeof sendRequest>[1]): Promise<Account> => {

  return sendRequest<Account>(getGetAccountUrl(),
  {
    ...options,
    method: 'GET'

    ,
    schema: Account
  }
);}



export const getUpdateAccountUrl = () => {




  return `/account`
}

/**
 * The values appear in `profileChange` until a moderator approves them. An omitted field keeps
 * its pending value. Any update clears a rejected change.
 * @summary Submit a name or an avatar for review.
 */
export const updateAccount = async (profileUpdate: ProfileUpdate, options?: Parameters<typeof sendRequest>[1]): Promise<Account> => {

  return sendRequest<Account>(getUpdateAccountUrl(),
  {
    ...options,
    method: 'PATCH',
    headers: getHeaders({ 'Content-Type': 'application/json' }, options?.headers),
    body: JSON.stringify(profileUpdate),
    schema: Account
  }
);}



export const getDeleteAccountUrl = () => {




  return `/account`
}

/**
 * @summary Delete the caller's profile, posts, images, follows, saves, blocks and sessions.
 */
export const deleteAccount = async ( options?: Parameters<typeof sendRequest>[1]): Promise<void> => {

  return sendRequest<void>(getDeleteAccountUrl(),
  {
    ...options,
    method: 'DELETE'


  }
);}



export const getListPostsUrl = (params?: ListPostsParams,) => {
  const normalizedParams = new URLSearchParams();

  Object.entries(params || {}).forEach(([key, value]) => {

    if (value !== undefined) {
      normalizedParams.append(key, value === null ? 'null' : String(value))
    }
  });

  const stringifiedParams = normalizedParams.toString();

  return stringifiedParams.length > 0 ? `/posts?${stringifiedParams}` : `/posts`
}

/**
 * @summary List approved posts, most recently approved first, without the artists the caller blocks.
 */
export const listPosts = async (params?: ListPostsParams, options?: Parameters<typeof sendRequest>[1]): Promise<PostPage> => {

  return sendRequest<PostPage>(getListPostsUrl(params),
  {
    ...options,
    method: 'GET'

    ,
    schema: PostPage
  }
);}



export const getPublishPostUrl = () => {




  return `/posts`
}

/**
 * A pattern needs `category` and `patternData`, and a finished piece takes neither. Repeating an
 * `idempotencyKey` returns the first post unchanged, or 404 if it has since been deleted.
 * @summary Submit a post for review.
 */
export const publishPost = async (newPost: NewPost, options?: Parameters<typeof sendRequest>[1]): Promise<PostDetail> => {

  return sendRequest<PostDetail>(getPublishPostUrl(),
  {
    ...options,
    method: 'POST',
    headers: getHeaders({ 'Content-Type': 'application/json' }, options?.headers),
    body: JSON.stringify(newPost),
    schema: PostDetail
  }
);}



export const getGetPostUrl = (postId: string,) => {




  return `/posts/${postId}`
}

/**
 * @summary Get an approved post, or one of the caller's own.
 */
export const getPost = async (postId: string, options?: Parameters<typeof sendRequest>[1]): Promise<PostDetail> => {

  return sendRequest<PostDetail>(getGetPostUrl(postId),
  {
    ...options,
    method: 'GET'

    ,
    schema: PostDetail
  }
);}



export const getDeletePostUrl = (postId: string,) => {




  return `/posts/${postId}`
}

/**
 * @summary Delete the caller's post with its image and saves. Idempotent.
 */
export const deletePost = async (postId: string, options?: Parameters<typeof sendRequest>[1]): Promise<void> => {

  return sendRequest<void>(getDeletePostUrl(postId),
  {
    ...options,
    method: 'DELETE'


  }
);}



export const getListOwnPostsUrl = (params?: ListOwnPostsParams,) => {
  const normalizedParams = new URLSearchParams();

  Object.entries(params || {}).forEach(([key, value]) => {

    if (value !== undefined) {
      normalizedParams.append(key, value === null ? 'null' : String(value))
    }
  });

  const stringifiedParams = normalizedParams.toString();

  return stringifiedParams.length > 0 ? `/account/posts?${stringifiedParams}` : `/account/posts`
}

/**
 * @summary List the caller's pending, approved, rejected and removed posts, newest first.
 */
export const listOwnPosts = async (params?: ListOwnPostsParams, options?: Parameters<typeof sendRequest>[1]): Promise<PostPage> => {

  return sendRequest<PostPage>(getListOwnPostsUrl(params),
  {
    ...options,
    method: 'GET'

    ,
    schema: PostPage
  }
);}



export const getListArtistPostsUrl = (artistId: string,
    params?: ListArtistPostsParams,) => {
  const normalizedParams = new URLSearchParams();

  Object.entries(params || {}).forEach(([key, value]) => {

    if (value !== undefined) {
      normalizedParams.append(key, value === null ? 'null' : String(value))
    }
  });

  const stringifiedParams = normalizedParams.toString();

  return stringifiedParams.length > 0 ? `/artists/${artistId}/posts?${stringifiedParams}` : `/artists/${artistId}/posts`
}

/**
 * @summary List an artist's approved posts of both kinds.
 */
export const listArtistPosts = async (artistId: string,
    params?: ListArtistPostsParams, options?: Parameters<typeof sendRequest>[1]): Promise<PostPage> => {

  return sendRequest<PostPage>(getListArtistPostsUrl(artistId,params),
  {
    ...options,
    method: 'GET'

    ,
    schema: PostPage
  }
);}



export const getUploadImageUrl = () => {




  return `/media`
}

/**
 * The key can be attached once, by the uploader, within 24 hours.
 * @summary Upload an image for a post or an avatar.
 */
export const uploadImage = async (imageUpload: ImageUpload, options?: Parameters<typeof sendRequest>[1]): Promise<UploadedImage> => {
    const formData = new FormData();
formData.append(`image`, imageUpload.image);

  return sendRequest<UploadedImage>(getUploadImageUrl(),
  {
    ...options,
    method: 'POST'
    ,
    body: formData,
    schema: UploadedImage
  }
);}



export const getGetImageUrl = (imageKey: string,) => {




  return `/media/${imageKey}`
}

/**
 * An approved image needs no header. Any other image needs its owner's bearer header, and is
 * 404 for everyone else.
 * @summary Download an image.
 */
export const getImage = async (imageKey: string, options?: Parameters<typeof sendRequest>[1]): Promise<Blob> => {

  return sendRequest<Blob>(getGetImageUrl(imageKey),
  {
    ...options,
    method: 'GET'


  }
);}



export const getGetThumbnailUrl = (imageKey: string,) => {




  return `/media/${imageKey}/thumbnail`
}

/**
 * @summary Download an image at 600 pixels or less. Access is the same as for the full image.
 */
export const getThumbnail = async (imageKey: string, options?: Parameters<typeof sendRequest>[1]): Promise<Blob> => {

  return sendRequest<Blob>(getGetThumbnailUrl(imageKey),
  {
    ...options,
    method: 'GET'


  }
);}



export const getGetArtistUrl = (artistId: string,) => {




  return `/artists/${artistId}`
}

/**
 * @summary Get a public profile. An artist who is banned, or blocked by the caller, is 404.
 */
export const getArtist = async (artistId: string, options?: Parameters<typeof sendRequest>[1]): Promise<Artist> => {

  return sendRequest<Artist>(getGetArtistUrl(artistId),
  {
    ...options,
    method: 'GET'

    ,
    schema: Artist
  }
);}



export const getListSavedPostsUrl = (params?: ListSavedPostsParams,) => {
  const normalizedParams = new URLSearchParams();

  Object.entries(params || {}).forEach(([key, value]) => {

    if (value !== undefined) {
      normalizedParams.append(key, value === null ? 'null' : String(value))
    }
  });

  const stringifiedParams = normalizedParams.toString();

  return stringifiedParams.length > 0 ? `/saves?${stringifiedParams}` : `/saves`
}

/**
 * @summary List the caller's saved posts, most recently saved first.
 */
export const listSavedPosts = async (params?: ListSavedPostsParams, options?: Parameters<typeof sendRequest>[1]): Promise<PostPage> => {

  return sendRequest<PostPage>(getListSavedPostsUrl(params),
  {
    ...options,
    method: 'GET'

    ,
    schema: PostPage
  }
);}



export const getSavePostUrl = (postId: string,) => {




  return `/saves/${postId}`
}

/**
 * @summary Save an approved post. Idempotent.
 */
export const savePost = async (postId: string, options?: Parameters<typeof sendRequest>[1]): Promise<void> => {

  return sendRequest<void>(getSavePostUrl(postId),
  {
    ...options,
    method: 'PUT'


  }
);}



export const getUnsavePostUrl = (postId: string,) => {




  return `/saves/${postId}`
}

/**
 * @summary Remove a save. Idempotent.
 */
export const unsavePost = async (postId: string, options?: Parameters<typeof sendRequest>[1]): Promise<void> => {

  return sendRequest<void>(getUnsavePostUrl(postId),
  {
    ...options,
    method: 'DELETE'


  }
);}



export const getListFollowedArtistsUrl = (params?: ListFollowedArtistsParams,) => {
  const normalizedParams = new URLSearchParams();

  Object.entries(params || {}).forEach(([key, value]) => {

    if (value !== undefined) {
      normalizedParams.append(key, value === null ? 'null' : String(value))
    }
  });

  const stringifiedParams = normalizedParams.toString();

  return stringifiedParams.length > 0 ? `/follows?${stringifiedParams}` : `/follows`
}

/**
 * @summary List the artists whom the caller follows, most recently followed first.
 */
export const listFollowedArtists = async (params?: ListFollowedArtistsParams, options?: Parameters<typeof sendRequest>[1]): Promise<ArtistPage> => {

  return sendRequest<ArtistPage>(getListFollowedArtistsUrl(params),
  {
    ...options,
    method: 'GET'

    ,
    schema: ArtistPage
  }
);}



export const getFollowArtistUrl = (artistId: string,) => {




  return `/follows/${artistId}`
}

/**
 * @summary Follow an artist. Idempotent.
 */
export const followArtist = async (artistId: string, options?: Parameters<typeof sendRequest>[1]): Promise<void> => {

  return sendRequest<void>(getFollowArtistUrl(artistId),
  {
    ...options,
    method: 'PUT'


  }
);}



export const getUnfollowArtistUrl = (artistId: string,) => {




  return `/follows/${artistId}`
}

/**
 * @summary Stop following an artist. Idempotent.
 */
export const unfollowArtist = async (artistId: string, options?: Parameters<typeof sendRequest>[1]): Promise<void> => {

  return sendRequest<void>(getUnfollowArtistUrl(artistId),
  {
    ...options,
    method: 'DELETE'


  }
);}



export const getListBlockedUsersUrl = (params?: ListBlockedUsersParams,) => {
  const normalizedParams = new URLSearchParams();

  Object.entries(params || {}).forEach(([key, value]) => {

    if (value !== undefined) {
      normalizedParams.append(key, value === null ? 'null' : String(value))
    }
  });

  const stringifiedParams = normalizedParams.toString();

  return stringifiedParams.length > 0 ? `/blocks?${stringifiedParams}` : `/blocks`
}

/**
 * @summary List the members whom the caller blocks, most recently blocked first.
 */
export const listBlockedUsers = async (params?: ListBlockedUsersParams, options?: Parameters<typeof sendRequest>[1]): Promise<BlockedUserPage> => {

  return sendRequest<BlockedUserPage>(getListBlockedUsersUrl(params),
  {
    ...options,
    method: 'GET'

    ,
    schema: BlockedUserPage
  }
);}



export const getBlockUserUrl = (userId: string,) => {




  return `/blocks/${userId}`
}

/**
 * @summary Hide a member's profile and posts, and remove the follows between the two. Idempotent.
 */
export const blockUser = async (userId: string, options?: Parameters<typeof sendRequest>[1]): Promise<void> => {

  return sendRequest<void>(getBlockUserUrl(userId),
  {
    ...options,
    method: 'PUT'


  }
);}



export const getUnblockUserUrl = (userId: string,) => {




  return `/blocks/${userId}`
}

/**
 * @summary Remove a block. Follows are not restored. Idempotent.
 */
export const unblockUser = async (userId: string, options?: Parameters<typeof sendRequest>[1]): Promise<void> => {

  return sendRequest<void>(getUnblockUserUrl(userId),
  {
    ...options,
    method: 'DELETE'


  }
);}



export const getFileReportUrl = () => {




  return `/reports`
}

/**
 * @summary Report a post (`postId`) or an artist (`reportedUserId`).
 */
export const fileReport = async (newReport: NewReport, options?: Parameters<typeof sendRequest>[1]): Promise<Report> => {

  return sendRequest<Report>(getFileReportUrl(),
  {
    ...options,
    method: 'POST',
    headers: getHeaders({ 'Content-Type': 'application/json' }, options?.headers),
    body: JSON.stringify(newReport),
    schema: Report
  }
);}



export const getRecordEventUrl = () => {




  return `/events`
}

/**
 * @summary Record a usage event. Send no bearer header.
 */
export const recordEvent = async (usageEvent: UsageEvent, options?: Parameters<typeof sendRequest>[1]): Promise<void> => {

  return sendRequest<void>(getRecordEventUrl(),
  {
    ...options,
    method: 'POST',
    headers: getHeaders({ 'Content-Type': 'application/json' }, options?.headers),
    body: JSON.stringify(usageEvent)
  }
);}



export const getGetHealthUrl = () => {




  return `/health`
}

/**
 * @summary Check that this host reaches PostgreSQL. Redis is not checked: the API works without it.
 */
export const getHealth = async ( options?: Parameters<typeof sendRequest>[1]): Promise<Health> => {

  return sendRequest<Health>(getGetHealthUrl(),
  {
    ...options,
    method: 'GET'

    ,
    schema: Health
  }
);}
