import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useCommunity } from "@/context/SessionProvider";
import { useShowToast } from "@/context/ToastProvider";
import { useRunOnce } from "@/hooks/useRunOnce";
import { blockUser, deletePost, fileReport, unblockUser } from "@/lib/api/generated/endpoints";
import type { NewReport, Report } from "@/lib/api/generated/schemas";
import { communityQueryKeys } from "@/lib/community/queryKeys";

import { useCacheChange } from "./useCacheChange";
import { useErrorToastAfterUnmount } from "./useErrorToast";

export function useBlockUser(): UseMutationResult<void, Error, string> {
  const { client } = useCommunity();
  const changeCache = useCacheChange();
  return useMutation({
    mutationFn: (userId) => blockUser(userId, { client }),
    onSuccess: (_result, userId) =>
      changeCache({
        updatePost: (post) => (post.author.id === userId ? null : post),
        updateArtist: (artist) => (artist.id === userId ? null : artist),
        staleKeys: [communityQueryKeys.all],
      }),
  });
}

export function useUnblockUser(): UseMutationResult<void, Error, string> {
  const { client } = useCommunity();
  const changeCache = useCacheChange();
  return useMutation({
    mutationFn: (userId) => unblockUser(userId, { client }),
    onSuccess: () => changeCache({ staleKeys: [communityQueryKeys.all] }),
  });
}

export function useDeletePost(): UseMutationResult<void, Error, string> {
  const { client } = useCommunity();
  const changeCache = useCacheChange();
  return useMutation({
    mutationFn: (postId) => deletePost(postId, { client }),
    onSuccess: (_result, postId) =>
      changeCache({
        updatePost: (post) => (post.id === postId ? null : post),
        staleKeys: [communityQueryKeys.account, communityQueryKeys.artists],
      }),
  });
}

export function useFileReport(): UseMutationResult<Report, Error, NewReport> {
  const { client } = useCommunity();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: useRunOnce((report) => fileReport(report, { client })),
    onSuccess: () => showToast({ message: "Report sent. We'll look at it within 24 hours." }),
    onError: useErrorToastAfterUnmount("Your report wasn't sent."),
  });
}
