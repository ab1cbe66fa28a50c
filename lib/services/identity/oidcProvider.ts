import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync } from "expo-auth-session";

import { OIDC_REDIRECT_URI } from "@/constants/links";

import { createNonce } from "./credentials";
import type { IdentityProvider } from "./types";

export type OidcSettings = { name: string; issuer: string; clientId: string };

/** The authorization code flow with PKCE, as a public client. */
export function createOidcProvider({ name, issuer, clientId }: OidcSettings): IdentityProvider {
  return {
    brand: "messaging",
    label: `Continue with ${name}`,
    async requestCredentials() {
      const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ""));
      const { nonce, digest } = await createNonce();
      const client = { clientId, redirectUri: OIDC_REDIRECT_URI };
      const request = new AuthRequest({
        ...client,
        scopes: ["openid"],
        extraParams: { nonce: digest },
      });

      const result = await request.promptAsync(discovery);
      if (result.type === "error" && result.error?.code !== "access_denied") throw result.error;
      if (result.type !== "success") return null;

      const { idToken } = await exchangeCodeAsync(
        {
          ...client,
          code: result.params.code,
          extraParams: { code_verifier: request.codeVerifier ?? "" },
        },
        discovery,
      );
      if (!idToken) throw new Error(`the token response of ${issuer} lacks id_token`);
      return { provider: "oidc", idToken, nonce };
    },
  };
}
