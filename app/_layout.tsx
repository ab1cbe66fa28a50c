import "@/global.css";

import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { SignInSheet } from "@/components/account/SignInSheet";
import { ScreenTracker } from "@/components/app/ScreenTracker";
import { PickedPhotoRecovery } from "@/components/photo/PickedPhotoRecovery";
import { ToastHost } from "@/components/ui/ToastHost";
import { STACK_OPTIONS } from "@/constants/navigation";
import { colors } from "@/constants/theme";
import { QueryProvider } from "@/context/QueryProvider";
import { SessionProvider } from "@/context/SessionProvider";
import { ToastProvider } from "@/context/ToastProvider";
import { useAppFonts } from "@/hooks/useAppFonts";

export { CrashScreen as ErrorBoundary } from "@/components/app/CrashScreen";

export const unstable_settings = { anchor: "(tabs)" };

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.background,
    primary: colors.accent,
  },
};

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <QueryProvider>
            <ToastProvider>
              <SessionProvider>
                <StatusBar style="light" />
                <Stack screenOptions={STACK_OPTIONS} />
                <SignInSheet />
                <ScreenTracker />
                <PickedPhotoRecovery />
                <ToastHost />
              </SessionProvider>
            </ToastProvider>
          </QueryProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
