import { onlineManager } from "@tanstack/react-query";

import { OFFLINE_MESSAGE } from "@/constants/messages";
import { useCommunity } from "@/context/SessionProvider";
import { useShowToast } from "@/context/ToastProvider";
import type { SignInReason } from "@/lib/community/sessionManager";

/** The returned function runs `action`, or says "You're offline" and drops it. */
export function useOnlineAction(): (action: () => void) => void {
  const showToast = useShowToast();
  return (action) => {
    if (onlineManager.isOnline()) action();
    else showToast({ message: OFFLINE_MESSAGE, tone: "danger" });
  };
}

/** Like `useOnlineAction`, but a guest signs in first. Dismissing the sheet drops the action. */
export function useGatedAction(): (reason: SignInReason, action: () => void) => void {
  const { getState, requestSignIn } = useCommunity().sessionManager;
  const runOnline = useOnlineAction();
  return (reason, action) =>
    runOnline(async () => {
      if (getState().session || (await requestSignIn(reason))) action();
    });
}
