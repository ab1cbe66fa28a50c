import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { OFFLINE_MESSAGE } from "@/constants/messages";
import { useIsOnline } from "@/hooks/community/useIsOnline";
import { hasErrorCode } from "@/lib/api/apiError";

type ConnectionBannerProps = {
  /** From the request that should have refreshed the screen. */
  error?: Error | null;
  onRetry?: () => void;
  /** A sentence that says what the user sees or can do meanwhile. */
  detail?: string;
  className?: string;
};

/** Shown while the phone is offline or `error` is set. */
export function ConnectionBanner({
  error,
  onRetry,
  detail,
  className,
}: ConnectionBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline && !error) return null;

  const isDisconnected = !isOnline || hasErrorCode(error, "unreachable", "timeout");
  const cause = isDisconnected ? OFFLINE_MESSAGE : "Couldn't refresh";
  return (
    <View className={className}>
      <Banner
        icon={isDisconnected ? "offline" : "warning"}
        message={detail ? `${cause}. ${detail}` : cause}
        action={isOnline && onRetry ? { label: "Retry", onPress: onRetry } : undefined}
      />
    </View>
  );
}
