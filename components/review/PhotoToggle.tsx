import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useIsLargeText } from "@/hooks/useTextWidth";

type PhotoToggleProps = { showsPhoto: boolean; onPress: () => void };

/** Switches the canvas between the photo and the beads. At large text, the title needs its room. */
export function PhotoToggle({ showsPhoto, onPress }: PhotoToggleProps): ReactNode {
  const actionLabel = showsPhoto ? "Show beads" : "Show photo";
  return useIsLargeText() ? (
    <IconButton icon="eye" label={actionLabel} variant="accent" onPress={onPress} />
  ) : (
    <Button
      label={showsPhoto ? "Beads" : "Photo"}
      accessibilityLabel={actionLabel}
      icon="eye"
      variant="plain"
      size="small"
      onPress={onPress}
    />
  );
}
