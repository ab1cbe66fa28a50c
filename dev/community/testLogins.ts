import { randomUUID } from "expo-crypto";

import type { IdentityProvider } from "@/lib/services/identity/types";

function createTestLogin(name: string, getSubject: () => string): IdentityProvider {
  return {
    brand: "generic",
    label: `Continue as ${name}`,
    requestCredentials: async () => ({ provider: "google", idToken: `test-login:${getSubject()}` }),
  };
}

/** Only the development server accepts these. */
export const TEST_LOGINS = [
  createTestLogin("Sample member", () => "member-one"),
  createTestLogin("Second member", () => "member-two"),
  createTestLogin("a new member", randomUUID),
];
