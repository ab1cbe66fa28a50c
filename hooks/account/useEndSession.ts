import { useCommunity } from "@/context/SessionProvider";
import { createBearerHeader } from "@/lib/api/authorization";
import { deleteAccount, signOut } from "@/lib/api/generated/endpoints";

export function useSignOut(): () => Promise<void> {
  const { anonymousClient, sessionManager } = useCommunity();
  return async () => {
    const { session } = sessionManager.getState();
    if (!session) return;
    await sessionManager.endSession();
    // Signing out works offline. If this request fails, the token stays valid until it expires.
    const headers = createBearerHeader(session.token);
    signOut({ client: anonymousClient, headers }).catch(() => undefined);
  };
}

export function useDeleteAccount(): () => Promise<void> {
  const { client, sessionManager } = useCommunity();
  return async () => {
    await deleteAccount({ client });
    await sessionManager.discardSession();
  };
}
