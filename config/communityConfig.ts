/** The community's part of the app config, from the variables that `.env.example` documents. */
import type { ExpoConfig } from "expo/config";
import { z } from "zod";

import type { CommunitySettings } from "../lib/services/communityServices";

const GOOGLE_CLIENT_SUFFIX = ".apps.googleusercontent.com";

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: "must be an https:// URL",
  abort: true,
});
const googleClientIdSchema = z.string().endsWith(GOOGLE_CLIENT_SUFFIX);

const environmentSchema = z
  .object({
    API_URL: httpsUrlSchema
      .refine((url) => new URL(url).pathname === "/", "must have no path")
      .transform((url) => new URL(url).origin),
    GOOGLE_WEB_CLIENT_ID: googleClientIdSchema,
    GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
    OIDC_NAME: z.string(),
    OIDC_ISSUER: httpsUrlSchema,
    OIDC_CLIENT_ID: z.string(),
  })
  .partial()
  .refine(
    (values) => values.GOOGLE_WEB_CLIENT_ID || !values.GOOGLE_IOS_CLIENT_ID,
    "GOOGLE_IOS_CLIENT_ID requires GOOGLE_WEB_CLIENT_ID",
  )
  .refine(
    ({ OIDC_NAME, OIDC_ISSUER, OIDC_CLIENT_ID }) =>
      !OIDC_NAME === !OIDC_ISSUER && !OIDC_NAME === !OIDC_CLIENT_ID,
    "OIDC_NAME, OIDC_ISSUER and OIDC_CLIENT_ID must be set together",
  );

/** Throws if a variable is invalid. An empty variable counts as unset. */
export function readCommunitySettings(
  environment: Record<string, string | undefined>,
): CommunitySettings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`);

  const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId } = data;
  const { OIDC_NAME: name, OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = data;
  return {
    apiUrl: data.API_URL,
    google: webClientId ? { webClientId, iosClientId } : undefined,
    oidc: name && issuer && clientId ? { name, issuer, clientId } : undefined,
  };
}

export function getCommunityPlugins({
  google,
}: CommunitySettings): NonNullable<ExpoConfig["plugins"]> {
  const plugins: ExpoConfig["plugins"] = [
    "expo-apple-authentication",
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
  ];
  if (google?.iosClientId) {
    // Google redirects to the client id with its labels reversed.
    const iosUrlScheme = google.iosClientId.split(".").reverse().join(".");
    plugins.push(["@react-native-google-signin/google-signin", { iosUrlScheme }]);
  }
  return plugins;
}
