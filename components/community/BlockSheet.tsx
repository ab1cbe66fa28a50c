import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useShowToast } from "@/context/ToastProvider";
import { useCloseScreens } from "@/hooks/community/useCloseScreens";
import { useBlockUser } from "@/hooks/community/useCommunityMutations";
import { describeApiError } from "@/lib/api/describeApiError";
import type { ArtistSummary } from "@/lib/api/generated/schemas";

/** These screens lead only to each other, so a run of them in the stack shows one artist. */
const ARTIST_ROUTE_NAMES = ["post/[id]", "artist/[id]"];

type BlockSheetProps = { artist: ArtistSummary; onClose: () => void };

/** Closes the artist's screens after the block. */
export function BlockSheet({ artist, onClose }: BlockSheetProps): ReactNode {
  const block = useBlockUser();
  const showToast = useShowToast();
  const closeArtistScreens = useCloseScreens(ARTIST_ROUTE_NAMES);
  return (
    <ConfirmSheet
      title={`Block ${artist.displayName}?`}
      description="You won't see their posts or profile, and you'll stop following each other. You can unblock them under Me."
      confirmLabel="Block"
      isDestructive
      describeError={describeApiError}
      onConfirm={() => block.mutateAsync(artist.id)}
      onDone={() => {
        closeArtistScreens();
        showToast({ message: `Blocked ${artist.displayName}` });
      }}
      onClose={onClose}
    />
  );
}
