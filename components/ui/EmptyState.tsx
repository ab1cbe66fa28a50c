import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { BeadPicture } from "./BeadPicture";
import type { BeadPictureName } from "./beadPictures";
import { Text } from "./Text";

type EmptyStateProps = PropsWithChildren<{
  picture: BeadPictureName;
  title: string;
  message: string;
}>;

/** Fills its parent with a picture, a title, one line and the next actions, given as children. */
export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center p-6"
    >
      <BeadPicture name={picture} />
      <Text role="heading" variant="title" className="mt-6 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2 max-w-[300px] text-center">
        {message}
      </Text>
      <View className="mt-6 flex-row flex-wrap justify-center gap-2.5">{children}</View>
    </ScrollView>
  );
}
