import type { ReactNode } from "react";
import { View } from "react-native";

import { ConnectionBanner } from "@/components/community/ConnectionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { DAILY_LIMIT_MESSAGE } from "@/constants/messages";
import { useIsOnline } from "@/hooks/community/useIsOnline";
import { hasErrorCode } from "@/lib/api/apiError";
import { describeApiError } from "@/lib/api/describeApiError";

type PublishFooterProps = {
  isPending: boolean;
  uploadedFraction: number;
  error: Error | null;
  onSubmit: () => void;
};

export function PublishFooter({
  isPending,
  uploadedFraction,
  error,
  onSubmit,
}: PublishFooterProps): ReactNode {
  const isOnline = useIsOnline();
  if (isPending) {
    return (
      <View className="min-h-[52px] justify-center gap-2">
        <Text variant="captionStrong" isTabular className="text-center">
          {uploadedFraction < 1 ? `Uploading ${Math.round(uploadedFraction * 100)}%` : "Submitting"}
        </Text>
        <ProgressBar label="Upload" fraction={uploadedFraction} />
      </View>
    );
  }

  const isOverLimit = hasErrorCode(error, "daily_limit_reached", "rate_limited");
  return (
    <>
      <ConnectionBanner />
      {isOnline && error && (
        <Banner
          tone={isOverLimit ? "info" : "danger"}
          message={isOverLimit ? DAILY_LIMIT_MESSAGE : describeApiError(error)}
        />
      )}
      <Button
        label={error ? "Retry" : "Submit for review"}
        isDisabled={!isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
