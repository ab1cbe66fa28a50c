import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCurrentToast, useShowToast } from "@/context/ToastProvider";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

const BRIEF_DURATION_MS = 3000;
/** For a toast that reports a failure or offers an action. */
const LONG_DURATION_MS = 8000;
/** Clears the header's buttons, in points. Footers vary too much in height to sit above them. */
const TOP_OFFSET = 60;

export function ToastHost(): ReactNode {
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  const isFailure = toast?.tone === "danger";

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || isFailure ? LONG_DURATION_MS : BRIEF_DURATION_MS;
    const timer = setTimeout(() => showToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, isFailure, showToast]);

  if (!toast) return null;
  const { action } = toast;
  return (
    <View
      role="status"
      pointerEvents={action ? "auto" : "none"}
      className={`absolute inset-x-4 min-h-12 flex-row items-center gap-2.5 rounded-card bg-selected pl-3.5 ${action ? "" : "pr-3.5"}`}
      style={{ top: insets.top + TOP_OFFSET, boxShadow: "0 8px 24px rgba(0, 0, 0, 0.5)" }}
    >
      <Icon
        name={isFailure ? "warning" : "checkCircle"}
        color={isFailure ? "dangerText" : "success"}
      />
      <Text variant="captionStrong" className="flex-1 py-3">
        {toast.message}
      </Text>
      {action && (
        <Button
          variant="plain"
          size="small"
          label={action.label}
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
