import Ionicons from "@expo/vector-icons/Ionicons";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/theme";
import type { IdentityProvider } from "@/lib/services/identity/types";

const BUTTON_HEIGHT = 52;
const LOGOS = { google: "logo-google", messaging: "chatbubble", generic: "person" } as const;

type SignInButtonProps = {
  provider: IdentityProvider;
  isPrimary: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function SignInButton({
  provider,
  isPrimary,
  isBusy,
  isDisabled,
  onPress,
}: SignInButtonProps): ReactNode {
  const opacityClass = isDisabled && !isBusy ? "opacity-40" : "";

  // App Review expects Apple's own button.
  if (provider.brand === "apple") {
    return (
      <View pointerEvents={isDisabled ? "none" : "auto"} className={isDisabled ? "opacity-40" : ""}>
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle.WHITE}
          cornerRadius={BUTTON_HEIGHT / 2}
          style={{ height: BUTTON_HEIGHT }}
          onPress={onPress}
        />
      </View>
    );
  }

  const color = isPrimary ? "background" : "foreground";
  return (
    <SpringPressable
      aria-label={provider.label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      surfaceClassName={`flex-row items-center justify-center gap-2 rounded-full px-5 py-2 ${isPrimary ? "bg-white" : "bg-raised"} ${opacityClass}`}
      surfaceStyle={{ minHeight: BUTTON_HEIGHT }}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Ionicons aria-hidden name={LOGOS[provider.brand]} size={19} color={colors[color]} />
      )}
      <Text
        variant="headline"
        color={color}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {provider.label}
      </Text>
    </SpringPressable>
  );
}
