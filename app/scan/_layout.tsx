import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { ScanPhotoProvider } from "@/context/ScanPhotoProvider";

/** The scan screens are one entry of the root stack, so one `replace` removes them all. */
export default function ScanLayout(): ReactNode {
  return (
    <ScanPhotoProvider>
      {/* A back swipe would take the drags that move a corner or pan the chart. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </ScanPhotoProvider>
  );
}
