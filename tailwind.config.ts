import type { Config } from "tailwindcss";

import { colors, fontFamilies, radii } from "./constants/theme";

export default {
  // Absolute, because the development entry runs Tailwind from its own directory.
  content: [`${__dirname}/{app,components,dev}/**/*.tsx`],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each weight is its own font family, so `font-bold` selects a family, not a synthetic weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors,
      fontFamily: fontFamilies,
      borderRadius: { tile: `${radii.tile}px`, card: `${radii.card}px` },
    },
  },
} satisfies Config;
