import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import { signInRequestDisplayNameMax } from "@/lib/api/generated/schemas";

/** The provider gets `digest` and the server gets `nonce`, so an ID token alone cannot sign in. */
export async function createNonce(): Promise<{ nonce: string; digest: string }> {
  const nonce = randomUUID();
  return { nonce, digest: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}

/** Only the given name is proposed as the public name. The server refuses a longer one. */
export function proposeDisplayName(givenName: string | null | undefined): string | undefined {
  return givenName && givenName.length <= signInRequestDisplayNameMax ? givenName : undefined;
}
