import { Children, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { Field } from "./Field";

type ListGroupProps = PropsWithChildren<{ title?: string; footnote?: string }>;

/** A card of rows with a line between them. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Field title={title} hint={footnote}>
      <Card>
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-border" : ""}>
            {row}
          </View>
        ))}
      </Card>
    </Field>
  );
}
