import type { ReactNode } from "react";

import { ListRow, type ListRowProps } from "./ListRow";
import { Toggle, type ToggleProps } from "./Toggle";

type ToggleRowProps = Pick<ListRowProps, "title" | "subtitle" | "icon"> &
  Omit<ToggleProps, "label">;

export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={<Toggle label={rowProps.title} isOn={isOn} onChange={onChange} />}
    />
  );
}
