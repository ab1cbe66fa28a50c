import { useEffect, useRef, type ReactNode } from "react";

import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { useCommunity, useSessionState } from "@/context/SessionProvider";
import type { SignInReason } from "@/lib/community/sessionManager";

import { SignInOptions } from "./SignInOptions";

const TITLES: Record<SignInReason, string> = {
  save: "Sign in to save this",
  follow: "Sign in to follow",
  report: "Sign in to report",
  block: "Sign in to block",
  publish: "Sign in to publish",
  expired: "Please sign in again",
};

/** The app's one sign-in sheet, which `requestSignIn` opens. */
export function SignInSheet(): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const { sessionManager } = useCommunity();
  const { session, signInReason } = useSessionState();

  // The session may come from a sign-in that was started before this sheet opened.
  useEffect(() => {
    if (session) void sheetRef.current?.close();
  }, [session]);

  if (signInReason === null) return null;
  return (
    <Sheet
      ref={sheetRef}
      title={TITLES[signInReason]}
      description="Your patterns and stock stay on this phone, with or without an account."
      onClose={sessionManager.closeSignIn}
    >
      <SignInOptions />
    </Sheet>
  );
}
