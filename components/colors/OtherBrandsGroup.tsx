import type { ReactNode } from "react";
import { View } from "react-native";

import { BeadSwatch } from "@/components/palette/BeadSwatch";
import { Badge } from "@/components/ui/Badge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { describeCloseness } from "@/lib/color/describeCloseness";
import { BRAND_NAMES, findNearestInBrand, OTHER_BRANDS } from "@/lib/palette/brands";
import type { PaletteColor } from "@/lib/palette/palette";

export function OtherBrandsGroup({ color }: { color: PaletteColor }): ReactNode {
  return (
    <ListGroup title="Nearest in other brands" footnote="Matches are approximate. Real beads vary.">
      {OTHER_BRANDS.map((brand) => {
        const match = findNearestInBrand(color, brand);
        return (
          <ListRow
            key={brand}
            leading={<BeadSwatch hex={match.color.hex} />}
            title={`${BRAND_NAMES[brand]} ${match.color.code}`}
            subtitle={match.color.name}
            trailing={
              <View>
                <Badge {...describeCloseness(match.deltaE)} />
              </View>
            }
          />
        );
      })}
    </ListGroup>
  );
}
