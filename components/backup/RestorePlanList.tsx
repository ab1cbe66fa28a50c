import type { ReactNode } from "react";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ToggleRow } from "@/components/ui/ToggleRow";
import type { RestorePlan } from "@/lib/backup/planRestore";
import type { RestoreOptions } from "@/lib/backup/restoreBackup";
import { formatCount, formatNumber } from "@/lib/formatting";

const SHOWN_NAME_COUNT = 3;

type RestorePlanListProps = {
  plan: RestorePlan;
  options: RestoreOptions;
  onChange: (options: RestoreOptions) => void;
};

/** Such as "Fox, Whale, Star and 12 more". */
function formatNames(names: string[]): string {
  const shownNames = names.slice(0, SHOWN_NAME_COUNT).join(", ");
  const hiddenCount = names.length - SHOWN_NAME_COUNT;
  return hiddenCount > 0 ? `${shownNames} and ${formatNumber(hiddenCount)} more` : shownNames;
}

export function RestorePlanList({ plan, options, onChange }: RestorePlanListProps): ReactNode {
  const { missing, identical, newerInBackup, newerOnPhone } = plan.patternNames;
  const { stockCodes, buildProgressCount } = plan;
  const hasTwoVersions = newerInBackup.length + newerOnPhone.length > 0;
  const countPatterns = (names: string[]): string => formatCount(names.length, "pattern");

  return (
    <>
      {(missing.length + identical.length > 0 || hasTwoVersions) && (
        <ListGroup title="Patterns">
          {missing.length > 0 && (
            <ListRow
              icon="add"
              title={`Adds ${countPatterns(missing)}`}
              subtitle={formatNames(missing)}
            />
          )}
          {buildProgressCount > 0 && (
            <ListRow
              icon="patterns"
              title={`Brings build progress for ${formatCount(buildProgressCount, "pattern")}`}
            />
          )}
          {identical.length > 0 && (
            <ListRow icon="check" title={`${countPatterns(identical)} already here`} />
          )}
          {newerInBackup.length > 0 && (
            <ListRow
              icon="download"
              title={`Updates ${countPatterns(newerInBackup)}`}
              subtitle={`Newer in the backup: ${formatNames(newerInBackup)}`}
            />
          )}
          {newerOnPhone.length > 0 && (
            <ListRow
              icon="pencil"
              title={`Keeps your edits to ${countPatterns(newerOnPhone)}`}
              subtitle={`Newer on this phone: ${formatNames(newerOnPhone)}`}
            />
          )}
          {hasTwoVersions && (
            <ToggleRow
              title="Keep both versions"
              subtitle={
                options.keepsBothVersions
                  ? "The older one is added as a copy"
                  : "Only the newer one stays on this phone"
              }
              isOn={options.keepsBothVersions}
              onChange={(keepsBothVersions) => onChange({ ...options, keepsBothVersions })}
            />
          )}
        </ListGroup>
      )}
      <ListGroup title="Stock and settings">
        <ListRow
          icon="stock"
          title={
            stockCodes.newerInBackup.length > 0
              ? `Sets the quantity of ${formatCount(stockCodes.newerInBackup.length, "color")}`
              : "The backup has no newer quantities"
          }
          subtitle={formatNames(stockCodes.newerInBackup) || undefined}
        />
        {stockCodes.newerOnPhone.length > 0 && (
          <ToggleRow
            title={`Replace ${formatCount(stockCodes.newerOnPhone.length, "newer quantity", "newer quantities")}`}
            subtitle={`Changed on this phone since: ${formatNames(stockCodes.newerOnPhone)}`}
            isOn={options.replacesNewerStock}
            onChange={(replacesNewerStock) => onChange({ ...options, replacesNewerStock })}
          />
        )}
        {plan.changesSettings && (
          <ListRow
            icon="options"
            title="Brings your settings"
            subtitle="Except any you've changed on this phone"
          />
        )}
        {plan.disablesAnalytics && (
          <ListRow
            icon="statistics"
            title="Turns off usage statistics"
            subtitle="They were off when you made this backup"
          />
        )}
      </ListGroup>
    </>
  );
}
