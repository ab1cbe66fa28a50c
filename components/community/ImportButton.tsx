import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useImportPost } from "@/hooks/community/useImportPost";
import { useTextWidth } from "@/hooks/useTextWidth";
import type { PostSummary } from "@/lib/api/generated/schemas";
import { isFullPost, type FullPost } from "@/lib/community/posts";

const IMPORT_LABEL = "Import to my patterns";
/** The smallest text width with `IMPORT_LABEL` on one line. */
const MIN_WIDTH_FOR_FULL_LABEL = 375;

type ImportButtonProps = { post: FullPost | PostSummary; onImported: (patternId: string) => void };

export function ImportButton({ post, onImported }: ImportButtonProps): ReactNode {
  const textWidth = useTextWidth();
  const { importPost, isImporting } = useImportPost(onImported);
  return (
    <Button
      label={textWidth >= MIN_WIDTH_FOR_FULL_LABEL ? IMPORT_LABEL : "Import"}
      accessibilityLabel={IMPORT_LABEL}
      isDisabled={!isFullPost(post)}
      isBusy={isImporting}
      className="flex-1"
      onPress={() => isFullPost(post) && importPost(post)}
    />
  );
}
