import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useTypeface, type SkImage, type SkTypeface } from "@shopify/react-native-skia";

import { createLabelAtlas } from "@/lib/rendering/labelAtlas";
import { getTransparentTexture } from "@/lib/rendering/textures";

let sharedAtlas: SkImage | undefined;

function getSharedAtlas(typeface: SkTypeface | null): SkImage | undefined {
  if (typeface) sharedAtlas ??= createLabelAtlas(typeface);
  return sharedAtlas;
}

/** The texture of codes and ruler numbers, drawn once a launch. It is blank until the font loads. */
export function useLabelAtlas(): SkImage {
  const typeface = useTypeface(sharedAtlas ? null : Inter_700Bold);
  return getSharedAtlas(typeface) ?? getTransparentTexture();
}
