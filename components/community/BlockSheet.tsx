import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useShowToast } from "@/context/ToastProvider";
import { useBlockUser } from "@/hooks/community/useCommunityMutations";
import { useGoBack } from "@/hooks/useGoBack";
import { describeApiError } from "@/lib/api/describeApiError";
import type { ArtistSummary } from "@/lib/api/generated/schemas";

type BlockSheetProps = { artist: ArtistSummary; onClose: () => void };

/** Leaves the current screen after the block, since it shows that artist. */
export function BlockSheet({ artist, onClose }: BlockSheetProps): ReactNode {
  const block = useBlockUser();
  const showToast = useShowToast();
  const goBack = useGoBack();
  return (
    <ConfirmSheet
      title={`Block ${artist.displayName}?`}
      description="You won't see their posts or profile, and you'll stop following each other. You can unblock them under Me."
      confirmLabel="Block"
      isDestructive
      describeError={describeApiError}
      onConfirm={() => block.mutateAsync(artist.id)}
      onDone={() => {
        goBack();
        showToast({ message: `Blocked ${artist.displayName}` });
      }}
      onClose={onClose}
    />
  );
}
