import { useEffect, useEffectEvent } from "react";

import { useCommunity } from "@/context/SessionProvider";
import { useGoBack } from "@/hooks/useGoBack";
import type { SignInReason } from "@/lib/community/sessionManager";

/** Opens the sign-in sheet when a guest enters the screen, and leaves if it is dismissed. */
export function useSignInOnEntry(reason: SignInReason): void {
  const { getState, requestSignIn } = useCommunity().sessionManager;
  const leaveScreen = useEffectEvent(useGoBack());

  useEffect(() => {
    const { session, signInReason } = getState();
    if (session || signInReason) return;
    void requestSignIn(reason).then((isSignedIn) => isSignedIn || leaveScreen());
  }, [reason, getState, requestSignIn]);
}
