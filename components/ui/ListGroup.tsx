import { Children, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { SectionLabel } from "./SectionLabel";
import { Text } from "./Text";

type ListGroupProps = PropsWithChildren<{ title?: string; footnote?: string }>;

/** A card of rows with a line between them. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card>
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-border" : ""}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}
