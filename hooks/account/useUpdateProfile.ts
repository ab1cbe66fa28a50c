import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useCommunity } from "@/context/SessionProvider";
import { useCacheChange } from "@/hooks/community/useCacheChange";
import { useErrorToastAfterUnmount } from "@/hooks/community/useErrorToast";
import { useImageUpload } from "@/hooks/community/useImageUpload";
import { useRunOnce } from "@/hooks/useRunOnce";
import { updateAccount } from "@/lib/api/generated/endpoints";
import type { Account } from "@/lib/api/generated/schemas";
import { communityQueryKeys } from "@/lib/community/queryKeys";
import { compressPhoto } from "@/lib/photo/compressImage";
import type { Photo } from "@/lib/photo/photo";

const AVATAR_EDGE = 512;

/** `avatar` is undefined to keep the current one, and null to remove it. */
export type ProfileEdit = { displayName: string; avatar: Photo | null | undefined };

export function useUpdateProfile(): UseMutationResult<Account, Error, ProfileEdit> {
  const { client } = useCommunity();
  const queryClient = useQueryClient();
  const changeCache = useCacheChange();
  const { uploadBytes } = useImageUpload();
  return useMutation({
    mutationFn: useRunOnce(async ({ displayName, avatar }) => {
      const avatarKey = avatar && (await uploadBytes(await compressPhoto(avatar, AVATAR_EDGE)));
      return updateAccount({ displayName, avatarKey }, { client });
    }),
    onSuccess(account) {
      queryClient.setQueryData(communityQueryKeys.account, account);
      void changeCache({ staleKeys: [communityQueryKeys.all] });
    },
    onError: useErrorToastAfterUnmount("Your profile wasn't saved."),
  });
}
