import { useState, type ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { MenuSheet, type MenuItem } from "@/components/ui/MenuSheet";
import { useSession } from "@/context/SessionProvider";
import { useCloseScreens } from "@/hooks/community/useCloseScreens";
import { useGatedAction, useOnlineAction } from "@/hooks/community/useGatedAction";
import { useMemberSheet } from "@/hooks/community/useMemberSheet";
import type { ArtistSummary, PostSummary } from "@/lib/api/generated/schemas";

import { BlockSheet } from "./BlockSheet";
import { DeletePostSheet } from "./DeletePostSheet";
import { ReportSheet } from "./ReportSheet";

/** A sheet holds its subject, because a block or a deletion removes it from the screen below. */
type OpenSheet =
  | { type: "report"; target: { postId: string } | { reportedUserId: string } }
  | { type: "block"; artist: ArtistSummary }
  | { type: "delete"; post: PostSummary };

type ContentMenuProps = { artist: ArtistSummary | undefined; post?: PostSummary };

/** The header button with Report and Block, or with Delete for the member's own post. */
export function ContentMenu({ artist, post }: ContentMenuProps): ReactNode {
  const session = useSession();
  const runGated = useGatedAction();
  const runOnline = useOnlineAction();
  const closePostScreen = useCloseScreens(["post/[id]"]);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [sheet, setSheet] = useMemberSheet<OpenSheet>();
  const closeSheet = (): void => setSheet(null);

  function getMenuItems(): MenuItem[] {
    if (!artist) return [];
    if (artist.id === session?.memberId) {
      if (!post) return [];
      const onPress = (): void => runOnline(() => setSheet({ type: "delete", post }));
      return [{ icon: "delete", title: "Delete", isDestructive: true, onPress }];
    }
    const target = post ? { postId: post.id } : { reportedUserId: artist.id };
    return [
      {
        icon: "flag",
        title: post ? "Report post" : "Report artist",
        onPress: () => runGated("report", () => setSheet({ type: "report", target })),
      },
      {
        icon: "block",
        title: "Block artist",
        isDestructive: true,
        onPress: () => runGated("block", () => setSheet({ type: "block", artist })),
      },
    ];
  }

  const items = getMenuItems();
  return (
    <>
      {items.length > 0 && (
        <IconButton icon="more" label="More" variant="plain" onPress={() => setIsMenuOpen(true)} />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={post?.title ?? artist?.displayName ?? ""}
          items={items}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {sheet?.type === "report" && <ReportSheet target={sheet.target} onClose={closeSheet} />}
      {sheet?.type === "block" && <BlockSheet artist={sheet.artist} onClose={closeSheet} />}
      {sheet?.type === "delete" && (
        <DeletePostSheet post={sheet.post} onDeleted={closePostScreen} onClose={closeSheet} />
      )}
    </>
  );
}
