import { isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";

import { BlurredTabs } from "@/components/app/BlurredTabs";
import { GlassTabs } from "@/components/app/GlassTabs";

export default function TabLayout(): ReactNode {
  return isLiquidGlassAvailable() ? <GlassTabs /> : <BlurredTabs />;
}
