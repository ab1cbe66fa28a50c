import { FilterMode, Group, Image, MipmapMode, type SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { useDerivedValue, type SharedValue } from "react-native-reanimated";

import type { SourcePlacement } from "@/lib/pattern/sourcePlacement";
import type { Viewport } from "@/lib/rendering/viewport";

type SourceImageLayerProps = {
  image: SkImage;
  placement: SourcePlacement;
  viewport: SharedValue<Viewport>;
};

const SMOOTH_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

export function SourceImageLayer({
  image,
  placement,
  viewport,
}: SourceImageLayerProps): ReactElement {
  const transform = useDerivedValue(() => {
    const { x, y, cellSize } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { scale: cellSize }];
  });

  return (
    <Group transform={transform}>
      <Group matrix={[...placement, 0, 0, 1]}>
        <Image
          image={image}
          x={0}
          y={0}
          width={1}
          height={1}
          fit="fill"
          sampling={SMOOTH_SAMPLING}
        />
      </Group>
    </Group>
  );
}
