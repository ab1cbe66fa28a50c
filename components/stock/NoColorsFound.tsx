import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { NO_FILTER, type ColorFilter } from "@/hooks/stock/useColorFilter";

type NoColorsFoundProps = { filter: ColorFilter; onChange: (filter: ColorFilter) => void };

export function NoColorsFound({ filter, onChange }: NoColorsFoundProps): ReactNode {
  const isStockEmpty = filter.isOwnedOnly && filter.query === "" && filter.series === null;
  return (
    <EmptyState
      picture={isStockEmpty ? "flower" : "magnifier"}
      title={isStockEmpty ? "No beads yet" : "No matches"}
      message={
        filter.isOwnedOnly
          ? "Only colors with beads in stock are shown here."
          : "Try a code such as A1, or a name such as lemon."
      }
    >
      <Button label="Show all colors" variant="secondary" onPress={() => onChange(NO_FILTER)} />
    </EmptyState>
  );
}
