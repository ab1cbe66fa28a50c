import type { ReactNode } from "react";
import { View } from "react-native";

import { BeadPicture } from "@/components/ui/BeadPicture";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { usePatternListing } from "@/hooks/patterns/usePatternListing";
import { useStock } from "@/hooks/stock/useStock";
import { formatCount } from "@/lib/formatting";
import { summarizeStock } from "@/lib/stock/stock";

export function BackupIntro(): ReactNode {
  const { data: listing } = usePatternListing();
  const { data: stock } = useStock();
  return (
    <>
      <View className="items-center gap-2 pt-2">
        <BeadPicture name="heart" size={104} />
        <Text role="heading" variant="title" className="mt-2 text-center">
          Keep your work safe
        </Text>
        <Text color="muted" className="text-center">
          Your patterns and stock live only on this phone. Save them as one file somewhere else,
          such as a cloud drive.
        </Text>
      </View>
      <ListGroup title="In your backup">
        <ListRow
          icon="patterns"
          title={listing ? formatCount(listing.summaries.length, "pattern") : "Patterns"}
          subtitle="With their photos and build progress"
        />
        <ListRow icon="stock" title="Stock" subtitle={stock && summarizeStock(stock)} />
        <ListRow
          icon="options"
          title="Settings"
          subtitle="Bead brand, bag size, board brightness, privacy"
        />
      </ListGroup>
    </>
  );
}
