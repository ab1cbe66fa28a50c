import type { ReactNode } from "react";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Text } from "./Text";

/** The error line under a field. Renders nothing without a message. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="caption" color="dangerText">
      {message}
    </Text>
  );
}
