import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { BeadPicture } from "@/components/ui/BeadPicture";
import type { BeadPictureName } from "@/components/ui/beadPictures";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type ContentPromptProps = PropsWithChildren<{
  picture: BeadPictureName;
  message: string;
  errorMessage?: string;
}>;

/** Stands where the post's picture will be, with the buttons that choose it as children. */
export function ContentPrompt({
  picture,
  message,
  errorMessage,
  children,
}: ContentPromptProps): ReactNode {
  useAnnouncement(errorMessage);
  return (
    <Card className="items-center gap-3 p-5">
      <BeadPicture name={picture} size={77} />
      <Text
        role={errorMessage ? "alert" : undefined}
        variant="caption"
        color={errorMessage ? "dangerText" : "muted"}
        className="text-center"
      >
        {errorMessage ?? message}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2.5">{children}</View>
    </Card>
  );
}
