import { Platform } from "react-native";

import { appleProvider } from "./appleProvider";
import { createGoogleProvider, type GoogleSettings } from "./googleProvider";
import { createOidcProvider, type OidcSettings } from "./oidcProvider";
import type { IdentityProvider } from "./types";

export type IdentitySettings = { google?: GoogleSettings; oidc?: OidcSettings };

/** Each configured provider that this phone supports, with the platform's own first. */
export function createIdentityProviders({ google, oidc }: IdentitySettings): IdentityProvider[] {
  const isIos = Platform.OS === "ios";
  const providers = isIos ? [appleProvider] : [];
  if (google && (!isIos || google.iosClientId)) providers.push(createGoogleProvider(google));
  if (oidc) providers.push(createOidcProvider(oidc));
  return providers;
}
