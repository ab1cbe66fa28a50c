import { useState } from "react";

import { useSession } from "@/context/SessionProvider";

/** State for a sheet that needs a session. It closes when the session ends, for the sign-in sheet. */
export function useMemberSheet<Value>(): [Value | null, (value: Value | null) => void] {
  const isSignedIn = useSession() !== null;
  const [value, setValue] = useState<Value | null>(null);
  if (!isSignedIn && value !== null) setValue(null);
  return [isSignedIn ? value : null, setValue];
}
