import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

type CardRowProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One slice of a card, for a virtualized list whose rows look like a `ListGroup`. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactNode {
  return (
    <View
      className={`overflow-hidden border-x border-t border-border bg-surface ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card border-b" : ""}`}
    >
      {children}
    </View>
  );
}
