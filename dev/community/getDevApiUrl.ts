import Constants from "expo-constants";

const DEFAULT_API_PORT = "5050";

/** The development server runs on the machine that serves the bundle, on the port `PORT`. */
export function getDevApiUrl(
  bundleHost: string,
  port: string = Constants.expoConfig?.extra?.devApiPort ?? DEFAULT_API_PORT,
): string {
  return `http://${new URL(`http://${bundleHost}`).hostname}:${port}`;
}
