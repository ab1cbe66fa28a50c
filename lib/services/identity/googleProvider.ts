import { GoogleSignin } from "@react-native-google-signin/google-signin";

import { proposeDisplayName } from "./credentials";
import type { IdentityProvider } from "./types";

export type GoogleSettings = { webClientId: string; iosClientId?: string };

export function createGoogleProvider(settings: GoogleSettings): IdentityProvider {
  return {
    brand: "google",
    label: "Continue with Google",
    async requestCredentials() {
      GoogleSignin.configure(settings);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise the previous account is reused without a choice, even by the phone's next user.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") return null;

      const { idToken, user } = response.data;
      if (!idToken) throw new Error("Google returned no idToken: check webClientId");
      return { provider: "google", idToken, displayName: proposeDisplayName(user.givenName) };
    },
  };
}
