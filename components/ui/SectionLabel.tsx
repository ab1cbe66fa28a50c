import type { PropsWithChildren, ReactNode } from "react";

import { Text } from "./Text";

export function SectionLabel({ children }: PropsWithChildren): ReactNode {
  return (
    <Text role="heading" variant="section" color="muted">
      {children}
    </Text>
  );
}
