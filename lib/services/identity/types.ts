import type { SignInRequest } from "@/lib/api/generated/schemas";

export type IdentityProvider = {
  /** Chooses the button's logo. */
  brand: "apple" | "google" | "messaging" | "generic";
  /** The button's text, such as "Continue with Google". */
  label: string;
  /** Shows the provider's own sign-in. Resolves with null if the user cancels it. */
  requestCredentials(): Promise<SignInRequest | null>;
};
