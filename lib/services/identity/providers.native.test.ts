import { createHash } from "node:crypto";

import * as WebBrowser from "expo-web-browser";
import { NativeModules, Platform } from "react-native";

import { OIDC_REDIRECT_URI } from "@/constants/links";

import { appleProvider } from "./appleProvider";
import { createIdentityProviders } from "./createIdentityProviders";
import { createGoogleProvider } from "./googleProvider";
import { createOidcProvider } from "./oidcProvider";

const GOOGLE = { webClientId: "web", iosClientId: "ios" };
const OIDC = { name: "Chat", issuer: "https://id.chat.test", clientId: "peglight" };

function hashText(text: string, encoding: "hex" | "base64url" = "hex") {
  return createHash("sha256").update(text).digest(encoding);
}

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string, { encoding = "hex" } = {}) =>
      crypto.createHash("sha256").update(text).digest(encoding),
  };
});

describe("createIdentityProviders", () => {
  function getBrands(settings: Parameters<typeof createIdentityProviders>[0]) {
    return createIdentityProviders(settings).map(({ brand }) => brand);
  }

  test("lists the platform's own provider first", () => {
    expect(getBrands({ google: GOOGLE, oidc: OIDC })).toEqual(
      Platform.select({ ios: ["apple", "google", "messaging"], android: ["google", "messaging"] }),
    );
  });

  test("offers Google on iOS only with an iOS client id", () => {
    expect(getBrands({ google: { webClientId: "web" } })).toEqual(
      Platform.select({ ios: ["apple"], android: ["google"] }),
    );
  });
});

describe("Apple", () => {
  const { requestAsync } = globalThis.expo.modules.ExpoAppleAuthentication;

  test("gets the nonce's digest, and the server gets the nonce", async () => {
    requestAsync.mockResolvedValue({
      user: "1",
      identityToken: "token",
      authorizationCode: "code",
      fullName: { givenName: "Ada", familyName: "Private" },
    });

    const credentials = await appleProvider.requestCredentials();

    expect(credentials).toEqual({
      provider: "apple",
      idToken: "token",
      authorizationCode: "code",
      displayName: "Ada",
      nonce: expect.any(String),
    });
    expect(requestAsync.mock.lastCall[0].nonce).toBe(hashText(credentials!.nonce!));
  });

  test("resolves with null when canceled", async () => {
    requestAsync.mockRejectedValue(createCodedError("ERR_REQUEST_CANCELED"));
    expect(await appleProvider.requestCredentials()).toBeNull();
  });

  test("rejects on any other failure", async () => {
    requestAsync.mockRejectedValue(createCodedError("ERR_REQUEST_FAILED"));
    await expect(appleProvider.requestCredentials()).rejects.toThrow("ERR_REQUEST_FAILED");
  });
});

describe("Google", () => {
  const { configure, signIn } = NativeModules.RNGoogleSignin;
  const provider = createGoogleProvider(GOOGLE);

  test("returns the ID token for the configured clients", async () => {
    signIn.mockResolvedValue({ idToken: "token", user: { givenName: "Ada" } });

    const credentials = await provider.requestCredentials();

    expect(configure).toHaveBeenLastCalledWith(GOOGLE);
    expect(credentials).toEqual({ provider: "google", idToken: "token", displayName: "Ada" });
  });

  test("proposes no name that the server would refuse", async () => {
    signIn.mockResolvedValue({ idToken: "token", user: { givenName: "a".repeat(61) } });
    expect((await provider.requestCredentials())?.displayName).toBeUndefined();
  });

  test("resolves with null when canceled", async () => {
    signIn.mockRejectedValue(createCodedError("SIGN_IN_CANCELLED"));
    expect(await provider.requestCredentials()).toBeNull();
  });
});

describe("OpenID Connect", () => {
  const provider = createOidcProvider(OIDC);
  let authorization: Record<string, string>;
  let tokenRequest: Record<string, string>;

  function redirectWith(parameters: Record<string, string>) {
    jest.spyOn(WebBrowser, "openAuthSessionAsync").mockImplementation(async (url) => {
      authorization = Object.fromEntries(new URL(url).searchParams);
      const query = new URLSearchParams({ state: authorization.state, ...parameters });
      return { type: "success", url: `${OIDC_REDIRECT_URI}?${query}` };
    });
  }

  beforeEach(() => {
    globalThis.fetch = jest.fn(async (url, { body }) => {
      tokenRequest = Object.fromEntries(new URLSearchParams(body));
      const responses = {
        [`${OIDC.issuer}/.well-known/openid-configuration`]: {
          authorization_endpoint: `${OIDC.issuer}/authorize`,
          token_endpoint: `${OIDC.issuer}/token`,
        },
        [`${OIDC.issuer}/token`]: { access_token: "access", id_token: "token" },
      };
      return { headers: new Headers(), json: async () => responses[url] };
    }) as jest.Mock;
  });

  test("exchanges the code with its PKCE verifier", async () => {
    redirectWith({ code: "code" });

    const credentials = await provider.requestCredentials();

    expect(credentials).toMatchObject({ provider: "oidc", idToken: "token" });
    expect(tokenRequest).toMatchObject({ code: "code", redirect_uri: OIDC_REDIRECT_URI });
    expect(authorization.code_challenge).toBe(hashText(tokenRequest.code_verifier, "base64url"));
  });

  test("gives the provider the nonce's digest", async () => {
    redirectWith({ code: "code" });

    const credentials = await provider.requestCredentials();

    expect(authorization.nonce).toBe(hashText(credentials!.nonce!));
  });

  test("resolves with null when the user declines", async () => {
    redirectWith({ error: "access_denied" });
    expect(await provider.requestCredentials()).toBeNull();
  });

  test("rejects a redirect with another state", async () => {
    redirectWith({ code: "code", state: "other" });
    await expect(provider.requestCredentials()).rejects.toMatchObject({ code: "state_mismatch" });
  });
});
