import { useRef, type ReactNode } from "react";

import { ListGroup } from "./ListGroup";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet, type SheetHandle } from "./Sheet";

export type MenuItem = ListRowProps & { onPress: () => void };

type MenuSheetProps = {
  title: string;
  description?: string;
  items: MenuItem[];
  onClose: () => void;
};

/** A list of actions. The chosen one runs after the sheet has closed. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheetRef} {...sheetProps}>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.title}
            trailing={null}
            {...item}
            onPress={() => sheetRef.current?.close().then(item.onPress)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
