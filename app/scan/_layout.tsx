import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { STACK_OPTIONS } from "@/constants/navigation";
import { ScanPhotoProvider } from "@/context/ScanPhotoProvider";

/** The scan screens are one entry of the root stack, so one `replace` removes them all. */
export default function ScanLayout(): ReactNode {
  return (
    <ScanPhotoProvider>
      <Stack screenOptions={STACK_OPTIONS} />
    </ScanPhotoProvider>
  );
}
