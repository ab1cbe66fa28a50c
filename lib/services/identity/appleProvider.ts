import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";

import { createNonce, proposeDisplayName } from "./credentials";
import type { IdentityProvider } from "./types";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

export const appleProvider: IdentityProvider = {
  brand: "apple",
  label: "Continue with Apple",
  async requestCredentials() {
    const { nonce, digest } = await createNonce();
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        nonce: digest,
        requestedScopes: [AppleAuthenticationScope.FULL_NAME],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error("the Apple credential lacks identityToken or authorizationCode");
      }
      const displayName = proposeDisplayName(fullName?.givenName);
      return { provider: "apple", idToken: identityToken, authorizationCode, nonce, displayName };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
