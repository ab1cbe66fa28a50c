import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useSession } from "@/context/SessionProvider";
import type { FeedFilters } from "@/hooks/community/useFeed";
import { useGatedAction } from "@/hooks/community/useGatedAction";
import { CATEGORIES, CATEGORY_LABELS } from "@/lib/community/posts";

const KIND_OPTIONS = [
  { value: "pattern", label: "Patterns" },
  { value: "finished", label: "Finished" },
] as const;

type FeedFilterBarProps = { filters: FeedFilters; onChange: (filters: FeedFilters) => void };

export function FeedFilterBar({ filters, onChange }: FeedFilterBarProps): ReactNode {
  const { kind, category, following } = filters;
  const isSignedIn = useSession() !== null;
  const runGated = useGatedAction();
  const toggleFollowing = (): void =>
    onChange({ ...filters, following: following ? undefined : true });

  return (
    <View className="gap-1.5">
      <View className="px-4">
        <SegmentedControl
          label="Kind of post"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(newKind) => onChange({ kind: newKind, following })}
        />
      </View>
      <ChipRow>
        <Chip label="All" isSelected={!category && !following} onPress={() => onChange({ kind })} />
        <Chip
          label="Following"
          isSelected={following === true}
          onPress={isSignedIn ? toggleFollowing : () => runGated("follow", toggleFollowing)}
        />
        {kind === "pattern" &&
          CATEGORIES.map((option) => (
            <Chip
              key={option}
              label={CATEGORY_LABELS[option]}
              isSelected={option === category}
              onPress={() =>
                onChange({ ...filters, category: option === category ? undefined : option })
              }
            />
          ))}
      </ChipRow>
    </View>
  );
}
