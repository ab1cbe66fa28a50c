import { useQueryClient } from "@tanstack/react-query";

import { useCommunity } from "@/context/SessionProvider";
import { useExclusiveMutation } from "@/hooks/useExclusiveMutation";
import { signIn } from "@/lib/api/generated/endpoints";
import { communityQueryKeys } from "@/lib/community/queryKeys";
import type { IdentityProvider } from "@/lib/services/identity/types";

type SignIn = {
  /** Changes nothing if the user cancels the provider's own sign-in. */
  signInWith(provider: IdentityProvider): void;
  pendingProvider: IdentityProvider | undefined;
  error: Error | null;
};

export function useSignIn(): SignIn {
  const { anonymousClient, sessionManager } = useCommunity();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables, error } = useExclusiveMutation({
    async mutationFn(provider: IdentityProvider) {
      const credentials = await provider.requestCredentials();
      if (!credentials) return;
      const { token, account } = await signIn(credentials, { client: anonymousClient });
      await sessionManager.startSession({ token, memberId: account.id });
      queryClient.setQueryData(communityQueryKeys.account, account);
      // The lists that were loaded for the guest may hold posts by the blocked artists.
      if (account.counts.blocked > 0) {
        void queryClient.resetQueries({ queryKey: communityQueryKeys.postLists });
      }
    },
  });
  return {
    signInWith: (provider) => mutate(provider),
    pendingProvider: isPending ? variables : undefined,
    error,
  };
}
