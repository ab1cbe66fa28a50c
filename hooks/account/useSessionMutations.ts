import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useCommunity } from "@/context/SessionProvider";
import { createBearerHeader } from "@/lib/api/authorization";
import { deleteAccount, signIn, signOut } from "@/lib/api/generated/endpoints";
import { communityQueryKeys } from "@/lib/community/queryKeys";
import type { IdentityProvider } from "@/lib/services/identity/types";

/** The result is false if the user canceled the provider's own sign-in. */
export function useSignIn(): UseMutationResult<boolean, Error, IdentityProvider> {
  const { anonymousClient, sessionManager } = useCommunity();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(provider) {
      const credentials = await provider.requestCredentials();
      if (!credentials) return false;
      const { token, account } = await signIn(credentials, { client: anonymousClient });
      await sessionManager.startSession({ token, memberId: account.id });
      queryClient.setQueryData(communityQueryKeys.account, account);
      return true;
    },
  });
}

export function useSignOut(): () => Promise<void> {
  const { anonymousClient, sessionManager } = useCommunity();
  return async () => {
    const { session } = sessionManager.getState();
    if (!session) return;
    await sessionManager.endSession();
    // Signing out works offline. A token that the server never hears about lapses by itself.
    const headers = createBearerHeader(session.token);
    signOut({ client: anonymousClient, headers }).catch(() => undefined);
  };
}

export function useDeleteAccount(): () => Promise<void> {
  const { client, sessionManager } = useCommunity();
  return async () => {
    await deleteAccount({ client });
    await sessionManager.endSession();
  };
}
