import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";

export function BrowseButton(): ReactNode {
  const router = useRouter();
  return <Button label="Browse the community" onPress={() => router.dismissTo("/community")} />;
}
