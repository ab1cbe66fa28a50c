import type { ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";

export function ListFormatsGroup(): ReactNode {
  return (
    <ListGroup title="Lists that work" footnote="You'll see each change before it's made.">
      <ListRow icon="pencil" title="Your notes" subtitle="Such as “A1: 500” or “500 × A1”" />
      <ListRow
        icon="document"
        title="A spreadsheet"
        subtitle="Pasted or saved as CSV, with Code and Quantity columns"
      />
    </ListGroup>
  );
}
