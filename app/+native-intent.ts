import { OIDC_REDIRECT_URI } from "@/constants/links";

/** Android also delivers the sign-in redirect as a link. It is no route, so the screen stays. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(OIDC_REDIRECT_URI) ? null : path;
}
