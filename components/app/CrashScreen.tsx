import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ErrorState } from "@/components/ui/ErrorState";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <ErrorState
        title="Something went wrong"
        message="Peglight hit a problem. Your saved patterns and stock are safe on this phone."
        onRetry={retry}
      />
    </View>
  );
}
