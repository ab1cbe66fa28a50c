import type { ErrorBody } from "./generated/schemas";

/** The server's error codes, and the failures that the client detects itself. */
export type ApiErrorCode =
  | ErrorBody["code"]
  | "malformed_response"
  | "not_configured"
  | "session_changed"
  | "timeout"
  | "unreachable";

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    options?: ErrorOptions,
  ) {
    super(`API request failed: ${code}`, options);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
