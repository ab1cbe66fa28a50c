import { useState, type ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useStock } from "@/hooks/stock/useStock";
import type { BeadCount } from "@/lib/pattern/countBeads";
import { describeLastSubtraction } from "@/lib/stock/describeSubtraction";
import { EMPTY_STOCK, getQuantity } from "@/lib/stock/stock";

import { SubtractSheet } from "./SubtractSheet";

type SubtractRowProps = {
  patternId: string;
  beadCounts: BeadCount[];
  /** The subtitle until the pattern has been subtracted. */
  hint: string;
};

/** The "Subtract from stock" row with its confirmation. */
export function SubtractRow({ patternId, beadCounts, hint }: SubtractRowProps): ReactNode {
  const { data: stock = EMPTY_STOCK } = useStock();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasAnyInStock = beadCounts.some(({ colorIndex }) => getQuantity(stock, colorIndex) > 0);
  return (
    <>
      <ListRow
        icon="remove"
        title="Subtract from stock"
        subtitle={
          describeLastSubtraction(patternId, stock) ??
          (hasAnyInStock ? hint : "None of these colors is in stock")
        }
        onPress={hasAnyInStock ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && (
        <SubtractSheet
          patternId={patternId}
          beadCounts={beadCounts}
          stock={stock}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
