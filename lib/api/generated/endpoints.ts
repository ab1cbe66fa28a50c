/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import {
  useMutation,
  useQuery
} from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseQueryResult,
  MutationFunction,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult
} from '@tanstack/react-query';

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
  DefaultErrorResponse,
  ErrorBody,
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
  UnprocessableEntityResponse,
  UsageEvent
} from './schemas';

import { sendRequest } from '../sendRequest';
type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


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


const withQueryKey = <T extends object, K>(query: T, queryKey: K): T & { queryKey: K } => {
  const result = { queryKey } as T & { queryKey: K };
  for (const key of Object.keys(query)) {
    // The explicit queryKey always wins, matching the previous
    // `{ ...query, queryKey }` spread where it was set last.
    if (key === 'queryKey') continue;
    Object.defineProperty(result, key, {
      enumerable: true,
      configurable: true,
      get: () => (query as Record<string, unknown>)[key],
    });
  }
  return result;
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





export const getSignInMutationKey = () => ['signIn'] as const;

export const getSignInMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signIn>>, TError,SignInMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof signIn>>, TError,SignInMutationVariables, TContext> => {

const mutationKey = getSignInMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signIn>>, SignInMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  signIn(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SignInMutationResult = NonNullable<Awaited<ReturnType<typeof signIn>>>
    export type SignInMutationBody = SignInRequest
    export type SignInMutationError = ErrorBody | DefaultErrorResponse
    export type SignInMutationVariables = {data: SignInRequest}

    /**
 * The first sign-in creates the account with a generated public name, such as "Crafter 4821".
 * @summary Exchange a provider's ID token for a 180-day session.
 */
export const useSignIn = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signIn>>, TError,SignInMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signIn>>,
        TError,
        SignInMutationVariables,
        TContext
      > => {
      return useMutation(getSignInMutationOptions(options), queryClient);
    }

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





export const getSignOutMutationKey = () => ['signOut'] as const;

export const getSignOutMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext> => {

const mutationKey = getSignOutMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signOut>>, void> = () => {


          return  signOut(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SignOutMutationResult = NonNullable<Awaited<ReturnType<typeof signOut>>>

    export type SignOutMutationError = ErrorBody | DefaultErrorResponse


    /** @summary End the caller's session. Other devices stay signed in. */
export const useSignOut = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signOut>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getSignOutMutationOptions(options), queryClient);
    }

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





export const getGetAccountQueryKey = () => {
    const queryKey = [
    `/account`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getAccount>>, ErrorBody | DefaultErrorResponse>;
    }


export const getGetAccountQueryOptions = <TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorBody | DefaultErrorResponse>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetAccountQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getAccount>>> = ({ signal }) => getAccount({ signal, ...requestOptions });





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> }
}

export type GetAccountQueryResult = NonNullable<Awaited<ReturnType<typeof getAccount>>>
export type GetAccountQueryError = ErrorBody | DefaultErrorResponse


/** @summary Get the caller's public profile, the change under review and the sizes of their lists. */
export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorBody | DefaultErrorResponse>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAccount>>,
          TError,
          Awaited<ReturnType<typeof getAccount>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> }
/** @summary Get the caller's public profile, the change under review and the sizes of their lists. */
export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorBody | DefaultErrorResponse>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAccount>>,
          TError,
          Awaited<ReturnType<typeof getAccount>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> }
/** @summary Get the caller's public profile, the change under review and the sizes of their lists. */
export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorBody | DefaultErrorResponse>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> }
/** @summary Get the caller's public profile, the change under review and the sizes of their lists. */
export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorBody | DefaultErrorResponse>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> } {

  const queryOptions = getGetAccountQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getUpdateAccountMutationKey = () => ['updateAccount'] as const;

export const getUpdateAccountMutationOptions = <TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateAccount>>, TError,UpdateAccountMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateAccount>>, TError,UpdateAccountMutationVariables, TContext> => {

const mutationKey = getUpdateAccountMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateAccount>>, UpdateAccountMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  updateAccount(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateAccountMutationResult = NonNullable<Awaited<ReturnType<typeof updateAccount>>>
    export type UpdateAccountMutationBody = ProfileUpdate
    export type UpdateAccountMutationError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse
    export type UpdateAccountMutationVariables = {data: ProfileUpdate}

    /**
 * The values appear in `profileChange` until a moderator approves them. An omitted field keeps
 * its pending value. Any update clears a rejected change.
 * @summary Submit a name or an avatar for review.
 */
export const useUpdateAccount = <TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateAccount>>, TError,UpdateAccountMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateAccount>>,
        TError,
        UpdateAccountMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateAccountMutationOptions(options), queryClient);
    }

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





export const getDeleteAccountMutationKey = () => ['deleteAccount'] as const;

export const getDeleteAccountMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext> => {

const mutationKey = getDeleteAccountMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteAccount>>, void> = () => {


          return  deleteAccount(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeleteAccountMutationResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>

    export type DeleteAccountMutationError = ErrorBody | DefaultErrorResponse


    /** @summary Delete the caller's profile, posts, images, follows, saves, blocks and sessions. */
export const useDeleteAccount = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteAccount>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getDeleteAccountMutationOptions(options), queryClient);
    }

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





export const getListPostsQueryKey = (params?: ListPostsParams,) => {
    const queryKey = [
    `/posts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listPosts>>, ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>;
    }


export const getListPostsQueryOptions = <TData = Awaited<ReturnType<typeof listPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(params?: ListPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPostsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPosts>>> = ({ signal }) => listPosts(params, { signal, ...requestOptions });





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPosts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPosts>>, TError> }
}

export type ListPostsQueryResult = NonNullable<Awaited<ReturnType<typeof listPosts>>>
export type ListPostsQueryError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse


/** @summary List approved posts, most recently approved first, without the artists the caller blocks. */
export function useListPosts<TData = Awaited<ReturnType<typeof listPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params: undefined |  ListPostsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPosts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPosts>>,
          TError,
          Awaited<ReturnType<typeof listPosts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPosts>>, TError> }
/** @summary List approved posts, most recently approved first, without the artists the caller blocks. */
export function useListPosts<TData = Awaited<ReturnType<typeof listPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPosts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPosts>>,
          TError,
          Awaited<ReturnType<typeof listPosts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPosts>>, TError> }
/** @summary List approved posts, most recently approved first, without the artists the caller blocks. */
export function useListPosts<TData = Awaited<ReturnType<typeof listPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPosts>>, TError> }
/** @summary List approved posts, most recently approved first, without the artists the caller blocks. */
export function useListPosts<TData = Awaited<ReturnType<typeof listPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPosts>>, TError> } {

  const queryOptions = getListPostsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listPosts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getPublishPostMutationKey = () => ['publishPost'] as const;

export const getPublishPostMutationOptions = <TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof publishPost>>, TError,PublishPostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof publishPost>>, TError,PublishPostMutationVariables, TContext> => {

const mutationKey = getPublishPostMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof publishPost>>, PublishPostMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  publishPost(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PublishPostMutationResult = NonNullable<Awaited<ReturnType<typeof publishPost>>>
    export type PublishPostMutationBody = NewPost
    export type PublishPostMutationError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse
    export type PublishPostMutationVariables = {data: NewPost}

    /**
 * A pattern needs `category` and `patternData`, and a finished piece takes neither. Repeating an
 * `idempotencyKey` returns the first post unchanged, or 404 if it has since been deleted.
 * @summary Submit a post for review.
 */
export const usePublishPost = <TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof publishPost>>, TError,PublishPostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof publishPost>>,
        TError,
        PublishPostMutationVariables,
        TContext
      > => {
      return useMutation(getPublishPostMutationOptions(options), queryClient);
    }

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





export const getGetPostQueryKey = (postId: string,) => {
    const queryKey = [
    `/posts/${postId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getPost>>, ErrorBody | DefaultErrorResponse>;
    }


export const getGetPostQueryOptions = <TData = Awaited<ReturnType<typeof getPost>>, TError = ErrorBody | DefaultErrorResponse>(postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPostQueryKey(postId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPost>>> = ({ signal }) => getPost(postId, { signal, ...requestOptions });





   return  { queryKey, queryFn, enabled: postId !== null && postId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> }
}

export type GetPostQueryResult = NonNullable<Awaited<ReturnType<typeof getPost>>>
export type GetPostQueryError = ErrorBody | DefaultErrorResponse


/** @summary Get an approved post, or one of the caller's own. */
export function useGetPost<TData = Awaited<ReturnType<typeof getPost>>, TError = ErrorBody | DefaultErrorResponse>(
 postId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPost>>,
          TError,
          Awaited<ReturnType<typeof getPost>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> }
/** @summary Get an approved post, or one of the caller's own. */
export function useGetPost<TData = Awaited<ReturnType<typeof getPost>>, TError = ErrorBody | DefaultErrorResponse>(
 postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPost>>,
          TError,
          Awaited<ReturnType<typeof getPost>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> }
/** @summary Get an approved post, or one of the caller's own. */
export function useGetPost<TData = Awaited<ReturnType<typeof getPost>>, TError = ErrorBody | DefaultErrorResponse>(
 postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> }
/** @summary Get an approved post, or one of the caller's own. */
export function useGetPost<TData = Awaited<ReturnType<typeof getPost>>, TError = ErrorBody | DefaultErrorResponse>(
 postId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPost>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> } {

  const queryOptions = getGetPostQueryOptions(postId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getPost>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getDeletePostMutationKey = () => ['deletePost'] as const;

export const getDeletePostMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePost>>, TError,DeletePostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deletePost>>, TError,DeletePostMutationVariables, TContext> => {

const mutationKey = getDeletePostMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deletePost>>, DeletePostMutationVariables> = (props) => {
          const {postId} = props ?? {};

          return  deletePost(postId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeletePostMutationResult = NonNullable<Awaited<ReturnType<typeof deletePost>>>

    export type DeletePostMutationError = ErrorBody | DefaultErrorResponse
    export type DeletePostMutationVariables = {postId: string}

    /** @summary Delete the caller's post with its image and saves. Idempotent. */
export const useDeletePost = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deletePost>>, TError,DeletePostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deletePost>>,
        TError,
        DeletePostMutationVariables,
        TContext
      > => {
      return useMutation(getDeletePostMutationOptions(options), queryClient);
    }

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





export const getListOwnPostsQueryKey = (params?: ListOwnPostsParams,) => {
    const queryKey = [
    `/account/posts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listOwnPosts>>, ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>;
    }


export const getListOwnPostsQueryOptions = <TData = Awaited<ReturnType<typeof listOwnPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(params?: ListOwnPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOwnPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListOwnPostsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listOwnPosts>>> = ({ signal }) => listOwnPosts(params, { signal, ...requestOptions });





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listOwnPosts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOwnPosts>>, TError> }
}

export type ListOwnPostsQueryResult = NonNullable<Awaited<ReturnType<typeof listOwnPosts>>>
export type ListOwnPostsQueryError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse


/** @summary List the caller's pending, approved, rejected and removed posts, newest first. */
export function useListOwnPosts<TData = Awaited<ReturnType<typeof listOwnPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params: undefined |  ListOwnPostsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOwnPosts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOwnPosts>>,
          TError,
          Awaited<ReturnType<typeof listOwnPosts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOwnPosts>>, TError> }
/** @summary List the caller's pending, approved, rejected and removed posts, newest first. */
export function useListOwnPosts<TData = Awaited<ReturnType<typeof listOwnPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListOwnPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOwnPosts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOwnPosts>>,
          TError,
          Awaited<ReturnType<typeof listOwnPosts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOwnPosts>>, TError> }
/** @summary List the caller's pending, approved, rejected and removed posts, newest first. */
export function useListOwnPosts<TData = Awaited<ReturnType<typeof listOwnPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListOwnPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOwnPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOwnPosts>>, TError> }
/** @summary List the caller's pending, approved, rejected and removed posts, newest first. */
export function useListOwnPosts<TData = Awaited<ReturnType<typeof listOwnPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListOwnPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOwnPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOwnPosts>>, TError> } {

  const queryOptions = getListOwnPostsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listOwnPosts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getListArtistPostsQueryKey = (artistId: string,
    params?: ListArtistPostsParams,) => {
    const queryKey = [
    `/artists/${artistId}/posts`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listArtistPosts>>, ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>;
    }


export const getListArtistPostsQueryOptions = <TData = Awaited<ReturnType<typeof listArtistPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(artistId: string,
    params?: ListArtistPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listArtistPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListArtistPostsQueryKey(artistId,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listArtistPosts>>> = ({ signal }) => listArtistPosts(artistId,params, { signal, ...requestOptions });





   return  { queryKey, queryFn, enabled: artistId !== null && artistId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listArtistPosts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listArtistPosts>>, TError> }
}

export type ListArtistPostsQueryResult = NonNullable<Awaited<ReturnType<typeof listArtistPosts>>>
export type ListArtistPostsQueryError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse


/** @summary List an artist's approved posts of both kinds. */
export function useListArtistPosts<TData = Awaited<ReturnType<typeof listArtistPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 artistId: string,
    params: undefined |  ListArtistPostsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listArtistPosts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listArtistPosts>>,
          TError,
          Awaited<ReturnType<typeof listArtistPosts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listArtistPosts>>, TError> }
/** @summary List an artist's approved posts of both kinds. */
export function useListArtistPosts<TData = Awaited<ReturnType<typeof listArtistPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 artistId: string,
    params?: ListArtistPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listArtistPosts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listArtistPosts>>,
          TError,
          Awaited<ReturnType<typeof listArtistPosts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listArtistPosts>>, TError> }
/** @summary List an artist's approved posts of both kinds. */
export function useListArtistPosts<TData = Awaited<ReturnType<typeof listArtistPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 artistId: string,
    params?: ListArtistPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listArtistPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listArtistPosts>>, TError> }
/** @summary List an artist's approved posts of both kinds. */
export function useListArtistPosts<TData = Awaited<ReturnType<typeof listArtistPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 artistId: string,
    params?: ListArtistPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listArtistPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listArtistPosts>>, TError> } {

  const queryOptions = getListArtistPostsQueryOptions(artistId,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listArtistPosts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getUploadImageMutationKey = () => ['uploadImage'] as const;

export const getUploadImageMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof uploadImage>>, TError,UploadImageMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof uploadImage>>, TError,UploadImageMutationVariables, TContext> => {

const mutationKey = getUploadImageMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof uploadImage>>, UploadImageMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  uploadImage(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UploadImageMutationResult = NonNullable<Awaited<ReturnType<typeof uploadImage>>>
    export type UploadImageMutationBody = ImageUpload
    export type UploadImageMutationError = ErrorBody | DefaultErrorResponse
    export type UploadImageMutationVariables = {data: ImageUpload}

    /**
 * The key can be attached once, by the uploader, within 24 hours.
 * @summary Upload an image for a post or an avatar.
 */
export const useUploadImage = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof uploadImage>>, TError,UploadImageMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof uploadImage>>,
        TError,
        UploadImageMutationVariables,
        TContext
      > => {
      return useMutation(getUploadImageMutationOptions(options), queryClient);
    }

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





export const getGetImageQueryKey = (imageKey: string,) => {
    const queryKey = [
    `/media/${imageKey}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getImage>>, ErrorBody | DefaultErrorResponse>;
    }


export const getGetImageQueryOptions = <TData = Awaited<ReturnType<typeof getImage>>, TError = ErrorBody | DefaultErrorResponse>(imageKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getImage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetImageQueryKey(imageKey);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getImage>>> = ({ signal }) => getImage(imageKey, { signal, ...requestOptions });





   return  { queryKey, queryFn, enabled: imageKey !== null && imageKey !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getImage>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getImage>>, TError> }
}

export type GetImageQueryResult = NonNullable<Awaited<ReturnType<typeof getImage>>>
export type GetImageQueryError = ErrorBody | DefaultErrorResponse


/**
 * An approved image needs no header. Any other image needs its owner's bearer header, and is
 * 404 for everyone else.
 * @summary Download an image.
 */
export function useGetImage<TData = Awaited<ReturnType<typeof getImage>>, TError = ErrorBody | DefaultErrorResponse>(
 imageKey: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getImage>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getImage>>,
          TError,
          Awaited<ReturnType<typeof getImage>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getImage>>, TError> }
/**
 * An approved image needs no header. Any other image needs its owner's bearer header, and is
 * 404 for everyone else.
 * @summary Download an image.
 */
export function useGetImage<TData = Awaited<ReturnType<typeof getImage>>, TError = ErrorBody | DefaultErrorResponse>(
 imageKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getImage>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getImage>>,
          TError,
          Awaited<ReturnType<typeof getImage>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getImage>>, TError> }
/**
 * An approved image needs no header. Any other image needs its owner's bearer header, and is
 * 404 for everyone else.
 * @summary Download an image.
 */
export function useGetImage<TData = Awaited<ReturnType<typeof getImage>>, TError = ErrorBody | DefaultErrorResponse>(
 imageKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getImage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getImage>>, TError> }
/**
 * An approved image needs no header. Any other image needs its owner's bearer header, and is
 * 404 for everyone else.
 * @summary Download an image.
 */
export function useGetImage<TData = Awaited<ReturnType<typeof getImage>>, TError = ErrorBody | DefaultErrorResponse>(
 imageKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getImage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getImage>>, TError> } {

  const queryOptions = getGetImageQueryOptions(imageKey,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getImage>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getGetThumbnailQueryKey = (imageKey: string,) => {
    const queryKey = [
    `/media/${imageKey}/thumbnail`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getThumbnail>>, ErrorBody | DefaultErrorResponse>;
    }


export const getGetThumbnailQueryOptions = <TData = Awaited<ReturnType<typeof getThumbnail>>, TError = ErrorBody | DefaultErrorResponse>(imageKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getThumbnail>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetThumbnailQueryKey(imageKey);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getThumbnail>>> = ({ signal }) => getThumbnail(imageKey, { signal, ...requestOptions });





   return  { queryKey, queryFn, enabled: imageKey !== null && imageKey !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getThumbnail>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getThumbnail>>, TError> }
}

export type GetThumbnailQueryResult = NonNullable<Awaited<ReturnType<typeof getThumbnail>>>
export type GetThumbnailQueryError = ErrorBody | DefaultErrorResponse


/** @summary Download an image at 600 pixels or less. Access is the same as for the full image. */
export function useGetThumbnail<TData = Awaited<ReturnType<typeof getThumbnail>>, TError = ErrorBody | DefaultErrorResponse>(
 imageKey: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getThumbnail>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getThumbnail>>,
          TError,
          Awaited<ReturnType<typeof getThumbnail>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getThumbnail>>, TError> }
/** @summary Download an image at 600 pixels or less. Access is the same as for the full image. */
export function useGetThumbnail<TData = Awaited<ReturnType<typeof getThumbnail>>, TError = ErrorBody | DefaultErrorResponse>(
 imageKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getThumbnail>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getThumbnail>>,
          TError,
          Awaited<ReturnType<typeof getThumbnail>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getThumbnail>>, TError> }
/** @summary Download an image at 600 pixels or less. Access is the same as for the full image. */
export function useGetThumbnail<TData = Awaited<ReturnType<typeof getThumbnail>>, TError = ErrorBody | DefaultErrorResponse>(
 imageKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getThumbnail>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getThumbnail>>, TError> }
/** @summary Download an image at 600 pixels or less. Access is the same as for the full image. */
export function useGetThumbnail<TData = Awaited<ReturnType<typeof getThumbnail>>, TError = ErrorBody | DefaultErrorResponse>(
 imageKey: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getThumbnail>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getThumbnail>>, TError> } {

  const queryOptions = getGetThumbnailQueryOptions(imageKey,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getThumbnail>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getGetArtistQueryKey = (artistId: string,) => {
    const queryKey = [
    `/artists/${artistId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getArtist>>, ErrorBody | DefaultErrorResponse>;
    }


export const getGetArtistQueryOptions = <TData = Awaited<ReturnType<typeof getArtist>>, TError = ErrorBody | DefaultErrorResponse>(artistId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getArtist>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetArtistQueryKey(artistId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getArtist>>> = ({ signal }) => getArtist(artistId, { signal, ...requestOptions });





   return  { queryKey, queryFn, enabled: artistId !== null && artistId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getArtist>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getArtist>>, TError> }
}

export type GetArtistQueryResult = NonNullable<Awaited<ReturnType<typeof getArtist>>>
export type GetArtistQueryError = ErrorBody | DefaultErrorResponse


/** @summary Get a public profile. An artist who is banned, or blocked by the caller, is 404. */
export function useGetArtist<TData = Awaited<ReturnType<typeof getArtist>>, TError = ErrorBody | DefaultErrorResponse>(
 artistId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getArtist>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getArtist>>,
          TError,
          Awaited<ReturnType<typeof getArtist>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getArtist>>, TError> }
/** @summary Get a public profile. An artist who is banned, or blocked by the caller, is 404. */
export function useGetArtist<TData = Awaited<ReturnType<typeof getArtist>>, TError = ErrorBody | DefaultErrorResponse>(
 artistId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getArtist>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getArtist>>,
          TError,
          Awaited<ReturnType<typeof getArtist>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getArtist>>, TError> }
/** @summary Get a public profile. An artist who is banned, or blocked by the caller, is 404. */
export function useGetArtist<TData = Awaited<ReturnType<typeof getArtist>>, TError = ErrorBody | DefaultErrorResponse>(
 artistId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getArtist>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getArtist>>, TError> }
/** @summary Get a public profile. An artist who is banned, or blocked by the caller, is 404. */
export function useGetArtist<TData = Awaited<ReturnType<typeof getArtist>>, TError = ErrorBody | DefaultErrorResponse>(
 artistId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getArtist>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getArtist>>, TError> } {

  const queryOptions = getGetArtistQueryOptions(artistId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getArtist>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getListSavedPostsQueryKey = (params?: ListSavedPostsParams,) => {
    const queryKey = [
    `/saves`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listSavedPosts>>, ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>;
    }


export const getListSavedPostsQueryOptions = <TData = Awaited<ReturnType<typeof listSavedPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(params?: ListSavedPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSavedPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListSavedPostsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listSavedPosts>>> = ({ signal }) => listSavedPosts(params, { signal, ...requestOptions });





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listSavedPosts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavedPosts>>, TError> }
}

export type ListSavedPostsQueryResult = NonNullable<Awaited<ReturnType<typeof listSavedPosts>>>
export type ListSavedPostsQueryError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse


/** @summary List the caller's saved posts, most recently saved first. */
export function useListSavedPosts<TData = Awaited<ReturnType<typeof listSavedPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params: undefined |  ListSavedPostsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSavedPosts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSavedPosts>>,
          TError,
          Awaited<ReturnType<typeof listSavedPosts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavedPosts>>, TError> }
/** @summary List the caller's saved posts, most recently saved first. */
export function useListSavedPosts<TData = Awaited<ReturnType<typeof listSavedPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListSavedPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSavedPosts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listSavedPosts>>,
          TError,
          Awaited<ReturnType<typeof listSavedPosts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavedPosts>>, TError> }
/** @summary List the caller's saved posts, most recently saved first. */
export function useListSavedPosts<TData = Awaited<ReturnType<typeof listSavedPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListSavedPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSavedPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavedPosts>>, TError> }
/** @summary List the caller's saved posts, most recently saved first. */
export function useListSavedPosts<TData = Awaited<ReturnType<typeof listSavedPosts>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListSavedPostsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listSavedPosts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavedPosts>>, TError> } {

  const queryOptions = getListSavedPostsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listSavedPosts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getSavePostMutationKey = () => ['savePost'] as const;

export const getSavePostMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof savePost>>, TError,SavePostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof savePost>>, TError,SavePostMutationVariables, TContext> => {

const mutationKey = getSavePostMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof savePost>>, SavePostMutationVariables> = (props) => {
          const {postId} = props ?? {};

          return  savePost(postId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SavePostMutationResult = NonNullable<Awaited<ReturnType<typeof savePost>>>

    export type SavePostMutationError = ErrorBody | DefaultErrorResponse
    export type SavePostMutationVariables = {postId: string}

    /** @summary Save an approved post. Idempotent. */
export const useSavePost = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof savePost>>, TError,SavePostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof savePost>>,
        TError,
        SavePostMutationVariables,
        TContext
      > => {
      return useMutation(getSavePostMutationOptions(options), queryClient);
    }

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





export const getUnsavePostMutationKey = () => ['unsavePost'] as const;

export const getUnsavePostMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof unsavePost>>, TError,UnsavePostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof unsavePost>>, TError,UnsavePostMutationVariables, TContext> => {

const mutationKey = getUnsavePostMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof unsavePost>>, UnsavePostMutationVariables> = (props) => {
          const {postId} = props ?? {};

          return  unsavePost(postId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UnsavePostMutationResult = NonNullable<Awaited<ReturnType<typeof unsavePost>>>

    export type UnsavePostMutationError = ErrorBody | DefaultErrorResponse
    export type UnsavePostMutationVariables = {postId: string}

    /** @summary Remove a save. Idempotent. */
export const useUnsavePost = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof unsavePost>>, TError,UnsavePostMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof unsavePost>>,
        TError,
        UnsavePostMutationVariables,
        TContext
      > => {
      return useMutation(getUnsavePostMutationOptions(options), queryClient);
    }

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





export const getListFollowedArtistsQueryKey = (params?: ListFollowedArtistsParams,) => {
    const queryKey = [
    `/follows`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listFollowedArtists>>, ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>;
    }


export const getListFollowedArtistsQueryOptions = <TData = Awaited<ReturnType<typeof listFollowedArtists>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(params?: ListFollowedArtistsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFollowedArtists>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListFollowedArtistsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listFollowedArtists>>> = ({ signal }) => listFollowedArtists(params, { signal, ...requestOptions });





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listFollowedArtists>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFollowedArtists>>, TError> }
}

export type ListFollowedArtistsQueryResult = NonNullable<Awaited<ReturnType<typeof listFollowedArtists>>>
export type ListFollowedArtistsQueryError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse


/** @summary List the artists whom the caller follows, most recently followed first. */
export function useListFollowedArtists<TData = Awaited<ReturnType<typeof listFollowedArtists>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params: undefined |  ListFollowedArtistsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFollowedArtists>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFollowedArtists>>,
          TError,
          Awaited<ReturnType<typeof listFollowedArtists>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFollowedArtists>>, TError> }
/** @summary List the artists whom the caller follows, most recently followed first. */
export function useListFollowedArtists<TData = Awaited<ReturnType<typeof listFollowedArtists>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListFollowedArtistsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFollowedArtists>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFollowedArtists>>,
          TError,
          Awaited<ReturnType<typeof listFollowedArtists>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFollowedArtists>>, TError> }
/** @summary List the artists whom the caller follows, most recently followed first. */
export function useListFollowedArtists<TData = Awaited<ReturnType<typeof listFollowedArtists>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListFollowedArtistsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFollowedArtists>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFollowedArtists>>, TError> }
/** @summary List the artists whom the caller follows, most recently followed first. */
export function useListFollowedArtists<TData = Awaited<ReturnType<typeof listFollowedArtists>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListFollowedArtistsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFollowedArtists>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFollowedArtists>>, TError> } {

  const queryOptions = getListFollowedArtistsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listFollowedArtists>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getFollowArtistMutationKey = () => ['followArtist'] as const;

export const getFollowArtistMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof followArtist>>, TError,FollowArtistMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof followArtist>>, TError,FollowArtistMutationVariables, TContext> => {

const mutationKey = getFollowArtistMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof followArtist>>, FollowArtistMutationVariables> = (props) => {
          const {artistId} = props ?? {};

          return  followArtist(artistId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type FollowArtistMutationResult = NonNullable<Awaited<ReturnType<typeof followArtist>>>

    export type FollowArtistMutationError = ErrorBody | DefaultErrorResponse
    export type FollowArtistMutationVariables = {artistId: string}

    /** @summary Follow an artist. Idempotent. */
export const useFollowArtist = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof followArtist>>, TError,FollowArtistMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof followArtist>>,
        TError,
        FollowArtistMutationVariables,
        TContext
      > => {
      return useMutation(getFollowArtistMutationOptions(options), queryClient);
    }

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





export const getUnfollowArtistMutationKey = () => ['unfollowArtist'] as const;

export const getUnfollowArtistMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof unfollowArtist>>, TError,UnfollowArtistMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof unfollowArtist>>, TError,UnfollowArtistMutationVariables, TContext> => {

const mutationKey = getUnfollowArtistMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof unfollowArtist>>, UnfollowArtistMutationVariables> = (props) => {
          const {artistId} = props ?? {};

          return  unfollowArtist(artistId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UnfollowArtistMutationResult = NonNullable<Awaited<ReturnType<typeof unfollowArtist>>>

    export type UnfollowArtistMutationError = ErrorBody | DefaultErrorResponse
    export type UnfollowArtistMutationVariables = {artistId: string}

    /** @summary Stop following an artist. Idempotent. */
export const useUnfollowArtist = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof unfollowArtist>>, TError,UnfollowArtistMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof unfollowArtist>>,
        TError,
        UnfollowArtistMutationVariables,
        TContext
      > => {
      return useMutation(getUnfollowArtistMutationOptions(options), queryClient);
    }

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





export const getListBlockedUsersQueryKey = (params?: ListBlockedUsersParams,) => {
    const queryKey = [
    `/blocks`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listBlockedUsers>>, ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>;
    }


export const getListBlockedUsersQueryOptions = <TData = Awaited<ReturnType<typeof listBlockedUsers>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(params?: ListBlockedUsersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBlockedUsers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListBlockedUsersQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listBlockedUsers>>> = ({ signal }) => listBlockedUsers(params, { signal, ...requestOptions });





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listBlockedUsers>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBlockedUsers>>, TError> }
}

export type ListBlockedUsersQueryResult = NonNullable<Awaited<ReturnType<typeof listBlockedUsers>>>
export type ListBlockedUsersQueryError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse


/** @summary List the members whom the caller blocks, most recently blocked first. */
export function useListBlockedUsers<TData = Awaited<ReturnType<typeof listBlockedUsers>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params: undefined |  ListBlockedUsersParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBlockedUsers>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listBlockedUsers>>,
          TError,
          Awaited<ReturnType<typeof listBlockedUsers>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBlockedUsers>>, TError> }
/** @summary List the members whom the caller blocks, most recently blocked first. */
export function useListBlockedUsers<TData = Awaited<ReturnType<typeof listBlockedUsers>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListBlockedUsersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBlockedUsers>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listBlockedUsers>>,
          TError,
          Awaited<ReturnType<typeof listBlockedUsers>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBlockedUsers>>, TError> }
/** @summary List the members whom the caller blocks, most recently blocked first. */
export function useListBlockedUsers<TData = Awaited<ReturnType<typeof listBlockedUsers>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListBlockedUsersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBlockedUsers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBlockedUsers>>, TError> }
/** @summary List the members whom the caller blocks, most recently blocked first. */
export function useListBlockedUsers<TData = Awaited<ReturnType<typeof listBlockedUsers>>, TError = ErrorBody | UnprocessableEntityResponse | DefaultErrorResponse>(
 params?: ListBlockedUsersParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listBlockedUsers>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBlockedUsers>>, TError> } {

  const queryOptions = getListBlockedUsersQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listBlockedUsers>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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





export const getBlockUserMutationKey = () => ['blockUser'] as const;

export const getBlockUserMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof blockUser>>, TError,BlockUserMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof blockUser>>, TError,BlockUserMutationVariables, TContext> => {

const mutationKey = getBlockUserMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof blockUser>>, BlockUserMutationVariables> = (props) => {
          const {userId} = props ?? {};

          return  blockUser(userId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type BlockUserMutationResult = NonNullable<Awaited<ReturnType<typeof blockUser>>>

    export type BlockUserMutationError = ErrorBody | DefaultErrorResponse
    export type BlockUserMutationVariables = {userId: string}

    /** @summary Hide a member's profile and posts, and remove the follows between the two. Idempotent. */
export const useBlockUser = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof blockUser>>, TError,BlockUserMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof blockUser>>,
        TError,
        BlockUserMutationVariables,
        TContext
      > => {
      return useMutation(getBlockUserMutationOptions(options), queryClient);
    }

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





export const getUnblockUserMutationKey = () => ['unblockUser'] as const;

export const getUnblockUserMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof unblockUser>>, TError,UnblockUserMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof unblockUser>>, TError,UnblockUserMutationVariables, TContext> => {

const mutationKey = getUnblockUserMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof unblockUser>>, UnblockUserMutationVariables> = (props) => {
          const {userId} = props ?? {};

          return  unblockUser(userId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UnblockUserMutationResult = NonNullable<Awaited<ReturnType<typeof unblockUser>>>

    export type UnblockUserMutationError = ErrorBody | DefaultErrorResponse
    export type UnblockUserMutationVariables = {userId: string}

    /** @summary Remove a block. Follows are not restored. Idempotent. */
export const useUnblockUser = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof unblockUser>>, TError,UnblockUserMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof unblockUser>>,
        TError,
        UnblockUserMutationVariables,
        TContext
      > => {
      return useMutation(getUnblockUserMutationOptions(options), queryClient);
    }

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





export const getFileReportMutationKey = () => ['fileReport'] as const;

export const getFileReportMutationOptions = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof fileReport>>, TError,FileReportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof fileReport>>, TError,FileReportMutationVariables, TContext> => {

const mutationKey = getFileReportMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof fileReport>>, FileReportMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  fileReport(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type FileReportMutationResult = NonNullable<Awaited<ReturnType<typeof fileReport>>>
    export type FileReportMutationBody = NewReport
    export type FileReportMutationError = ErrorBody | DefaultErrorResponse
    export type FileReportMutationVariables = {data: NewReport}

    /** @summary Report a post (`postId`) or an artist (`reportedUserId`). */
export const useFileReport = <TError = ErrorBody | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof fileReport>>, TError,FileReportMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof fileReport>>,
        TError,
        FileReportMutationVariables,
        TContext
      > => {
      return useMutation(getFileReportMutationOptions(options), queryClient);
    }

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





export const getRecordEventMutationKey = () => ['recordEvent'] as const;

export const getRecordEventMutationOptions = <TError = UnprocessableEntityResponse | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordEvent>>, TError,RecordEventMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof recordEvent>>, TError,RecordEventMutationVariables, TContext> => {

const mutationKey = getRecordEventMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof recordEvent>>, RecordEventMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  recordEvent(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RecordEventMutationResult = NonNullable<Awaited<ReturnType<typeof recordEvent>>>
    export type RecordEventMutationBody = UsageEvent
    export type RecordEventMutationError = UnprocessableEntityResponse | DefaultErrorResponse
    export type RecordEventMutationVariables = {data: UsageEvent}

    /** @summary Record a usage event. Send no bearer header. */
export const useRecordEvent = <TError = UnprocessableEntityResponse | DefaultErrorResponse,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof recordEvent>>, TError,RecordEventMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof recordEvent>>,
        TError,
        RecordEventMutationVariables,
        TContext
      > => {
      return useMutation(getRecordEventMutationOptions(options), queryClient);
    }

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





export const getGetHealthQueryKey = () => {
    const queryKey = [
    `/health`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getHealth>>, ErrorBody | DefaultErrorResponse>;
    }


export const getGetHealthQueryOptions = <TData = Awaited<ReturnType<typeof getHealth>>, TError = ErrorBody | DefaultErrorResponse>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetHealthQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getHealth>>> = ({ signal }) => getHealth({ signal, ...requestOptions });





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getHealth>>, TError> }
}

export type GetHealthQueryResult = NonNullable<Awaited<ReturnType<typeof getHealth>>>
export type GetHealthQueryError = ErrorBody | DefaultErrorResponse


/** @summary Check that this host reaches PostgreSQL. Redis is not checked: the API works without it. */
export function useGetHealth<TData = Awaited<ReturnType<typeof getHealth>>, TError = ErrorBody | DefaultErrorResponse>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getHealth>>,
          TError,
          Awaited<ReturnType<typeof getHealth>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getHealth>>, TError> }
/** @summary Check that this host reaches PostgreSQL. Redis is not checked: the API works without it. */
export function useGetHealth<TData = Awaited<ReturnType<typeof getHealth>>, TError = ErrorBody | DefaultErrorResponse>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getHealth>>,
          TError,
          Awaited<ReturnType<typeof getHealth>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getHealth>>, TError> }
/** @summary Check that this host reaches PostgreSQL. Redis is not checked: the API works without it. */
export function useGetHealth<TData = Awaited<ReturnType<typeof getHealth>>, TError = ErrorBody | DefaultErrorResponse>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getHealth>>, TError> }
/** @summary Check that this host reaches PostgreSQL. Redis is not checked: the API works without it. */
export function useGetHealth<TData = Awaited<ReturnType<typeof getHealth>>, TError = ErrorBody | DefaultErrorResponse>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getHealth>>, TError> } {

  const queryOptions = getGetHealthQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getHealth>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}
