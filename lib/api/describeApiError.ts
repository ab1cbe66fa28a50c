import { DAILY_LIMIT_MESSAGE, OFFLINE_MESSAGE } from "@/constants/messages";

import { ApiError, type ApiErrorCode } from "./apiError";

const SERVER_FAULT_MESSAGE = "Something went wrong on our side. Try again in a moment.";
const IMAGE_REFUSED_MESSAGE = "That picture couldn't be used. Try another one.";
const SIGNED_OUT_MESSAGE = "You were signed out. Sign in and try again.";

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  account_banned: "This account was closed for breaking the community's rules.",
  daily_limit_reached: DAILY_LIMIT_MESSAGE,
  follow_not_allowed: "You can't follow this artist.",
  image_too_large: IMAGE_REFUSED_MESSAGE,
  invalid_credentials: "Your sign-in couldn't be confirmed. Try again.",
  invalid_image: IMAGE_REFUSED_MESSAGE,
  invalid_request: "The text has characters that we can't accept. Retype it and try again.",
  not_configured: "This version of Peglight has no community. Everything else works.",
  not_found: "It's no longer available.",
  own_content: "That's your own account.",
  payload_too_large: IMAGE_REFUSED_MESSAGE,
  provider_not_configured: "That way to sign in isn't available right now. Try another.",
  rate_limited: "That was a lot at once. Wait a little and try again.",
  report_already_open: "You've already reported this. A moderator will look at it within 24 hours.",
  session_changed: SIGNED_OUT_MESSAGE,
  timeout: `${OFFLINE_MESSAGE}, or the connection is too slow.`,
  unauthenticated: SIGNED_OUT_MESSAGE,
  unreachable: `${OFFLINE_MESSAGE}, or the community can't be reached.`,
  upload_unavailable: "The picture didn't arrive. Try again.",
};

/** The text to show for a failed request. */
export function describeApiError(error: unknown): string {
  if (!(error instanceof ApiError)) return "That didn't work. Try again.";
  return MESSAGES[error.code] ?? SERVER_FAULT_MESSAGE;
}
