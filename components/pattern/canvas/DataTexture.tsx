import { FilterMode, ImageShader, MipmapMode, type SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import type { DerivedValue } from "react-native-reanimated";

const NEAREST_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

/** A shader child whose texels are read exactly, without filtering. */
export function DataTexture({ image }: { image: SkImage | DerivedValue<SkImage> }): ReactElement {
  return <ImageShader image={image} tx="clamp" ty="clamp" sampling={NEAREST_SAMPLING} />;
}
