import type { ReactNode } from "react";
import { View } from "react-native";

import { ConnectionBanner } from "@/components/community/ConnectionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesProvider";
import { useOpenLegalPage } from "@/hooks/account/useOpenLegalPage";
import { useSignIn } from "@/hooks/account/useSignIn";
import { useIsOnline } from "@/hooks/community/useIsOnline";
import { describeApiError } from "@/lib/api/describeApiError";

import { SignInButton } from "./SignInButton";

/** A button for each provider, and the terms that signing in accepts. */
export function SignInOptions(): ReactNode {
  const { apiUrl, identityProviders } = useServices();
  const isOnline = useIsOnline();
  const openLegalPage = useOpenLegalPage();
  const { signInWith, pendingProvider, error } = useSignIn();

  if (apiUrl === null || identityProviders.length === 0) {
    return <Banner message="Sign-in isn't available in this version of Peglight." />;
  }

  return (
    <View className="gap-2.5">
      <ConnectionBanner />
      {isOnline && error && <Banner tone="danger" message={describeApiError(error)} />}
      {identityProviders.map((provider, index) => (
        <SignInButton
          key={provider.label}
          provider={provider}
          isPrimary={index === 0}
          isBusy={provider === pendingProvider}
          isDisabled={pendingProvider !== undefined || !isOnline}
          onPress={() => signInWith(provider)}
        />
      ))}
      <View className="-mb-2 mt-1.5">
        <Text variant="caption" color="muted" className="text-center">
          By continuing you accept our
        </Text>
        <View className="-mt-1.5 flex-row flex-wrap justify-center">
          <Button
            label="Terms"
            variant="plain"
            size="small"
            onPress={() => openLegalPage("terms")}
          />
          <Button
            label="Privacy Policy"
            variant="plain"
            size="small"
            onPress={() => openLegalPage("privacy")}
          />
        </View>
      </View>
    </View>
  );
}
