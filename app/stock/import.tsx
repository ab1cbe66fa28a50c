import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from "react";

import { ListFormatsGroup } from "@/components/stock/ListFormatsGroup";
import { StockChangePreview } from "@/components/stock/StockChangePreview";
import { UnreadLines } from "@/components/stock/UnreadLines";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { TextField } from "@/components/ui/TextField";
import { MAX_STOCK_LIST_SIZE } from "@/constants/limits";
import { usePickListFile } from "@/hooks/stock/usePickListFile";
import { useGoBack } from "@/hooks/useGoBack";
import { formatNumber } from "@/lib/formatting";
import { isInventory } from "@/lib/stock/list/isInventory";
import { parseStockList } from "@/lib/stock/list/parseStockList";
import { ListFileError } from "@/lib/stock/list/readListFile";

const TOO_LONG_MESSAGE = `That's too long for a bead list. Use at most ${formatNumber(MAX_STOCK_LIST_SIZE)} characters.`;

function describeFileError(error: Error): string {
  return error instanceof ListFileError ? error.message : "Couldn't open that file. Try again.";
}

export default function StockImportScreen(): ReactNode {
  const leaveScreen = useEffectEvent(useGoBack());
  const [text, setText] = useState("");
  const [isApplied, setIsApplied] = useState(false);
  const filePick = usePickListFile(setText);
  const isBlank = text.trim() === "";
  const isTooLong = text.length > MAX_STOCK_LIST_SIZE;
  const listText = useDeferredValue(isTooLong ? "" : text);
  const { beadCounts, unreadLines } = useMemo(() => parseStockList(listText), [listText]);

  // Leaves one render after the change is applied, once the guard is off.
  useEffect(() => {
    if (isApplied) leaveScreen();
  }, [isApplied]);

  return (
    <>
      <StockChangePreview
        title="Import a list"
        beadCounts={beadCounts}
        defaultMode={isInventory(beadCounts) ? "set" : "add"}
        onApplied={() => setIsApplied(true)}
      >
        <TextField
          label="Codes and quantities"
          placeholder={"A1 500\nB12 1,000\nH7 2,400"}
          hint="Paste or type one color on each line."
          errorMessage={isTooLong ? TOO_LONG_MESSAGE : undefined}
          multiline
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
          value={text}
          onChangeText={setText}
        />
        <Button
          label="Choose a file"
          icon="document"
          variant="secondary"
          size="small"
          isBusy={filePick.isPending}
          onPress={filePick.mutate}
        />
        {filePick.error && <Banner tone="danger" message={describeFileError(filePick.error)} />}
        {isBlank ? <ListFormatsGroup /> : <UnreadLines lines={unreadLines} />}
      </StockChangePreview>
      <LeaveGuard
        isActive={!isBlank && !isApplied}
        title="Discard this list?"
        description="It hasn't been added to your stock."
        confirmLabel="Discard list"
      />
    </>
  );
}
