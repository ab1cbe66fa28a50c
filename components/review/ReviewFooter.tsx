import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useSaveReview } from "@/hooks/scan/useSaveReview";
import { useHasDraftWriteFailed } from "@/hooks/scan/useScanDraft";
import type { Grid } from "@/lib/pattern/grid";
import type { ScanDraft } from "@/lib/review/scanDraft";

import { DiscardScanSheet } from "./DiscardScanSheet";

const DRAFT_NOT_STORED_MESSAGE =
  "Your phone may be out of storage. Keep Peglight open until you have saved.";

export function ReviewFooter({ draft, grid }: { draft: ScanDraft; grid: Grid }): ReactNode {
  const saving = useSaveReview(draft, grid);
  const hasDraftWriteFailed = useHasDraftWriteFailed();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isSaving = saving.isPending || saving.isSuccess;

  return (
    <View>
      {(saving.isError || hasDraftWriteFailed) && (
        <View className="pb-3">
          <Banner
            tone="danger"
            message={saving.isError ? SAVE_FAILED_MESSAGE : DRAFT_NOT_STORED_MESSAGE}
          />
        </View>
      )}
      <View className="flex-row items-center gap-2.5">
        <IconButton
          icon="delete"
          label="Discard scan"
          isDisabled={isSaving}
          onPress={() => setIsDiscarding(true)}
        />
        <Button label="Save pattern" className="flex-1" isBusy={isSaving} onPress={saving.mutate} />
      </View>
      {isDiscarding && <DiscardScanSheet onClose={() => setIsDiscarding(false)} />}
    </View>
  );
}
