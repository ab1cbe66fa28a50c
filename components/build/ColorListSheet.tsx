import { useRef, type ReactNode } from "react";

import { BeadSwatch } from "@/components/palette/BeadSwatch";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { useBrandCode } from "@/hooks/stock/useBrandCode";
import { formatNumber } from "@/lib/formatting";
import { PALETTE } from "@/lib/palette/palette";

import type { BuildViewProps } from "./buildViewProps";

export function ColorListSheet({
  state,
  dispatch,
  onClose,
}: BuildViewProps & { onClose: () => void }): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const getBrandCode = useBrandCode();

  function selectColor(index: number): void {
    dispatch({ type: "selectColor", index });
    void sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} title="Jump to a color" onClose={onClose}>
      <ListGroup>
        {state.colors.map(({ colorIndex, cells, remainingCells }, index) => {
          const color = PALETTE[colorIndex];
          const placedCount = cells.length - remainingCells.length;
          const isFinished = remainingCells.length === 0;
          return (
            <ListRow
              key={color.code}
              leading={<BeadSwatch hex={color.hex} />}
              title={color.code}
              subtitle={getBrandCode(color) ?? color.name}
              value={
                isFinished ? "Done" : `${formatNumber(placedCount)} / ${formatNumber(cells.length)}`
              }
              trailing={<Icon name="check" size={22} color="success" />}
              isSelected={isFinished ? undefined : index === state.session.currentColorIndex}
              onPress={isFinished ? undefined : () => selectColor(index)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
