import type { ApiClient } from "@/lib/api/apiClient";
import { ApiError, hasErrorCode } from "@/lib/api/apiError";
import { createBearerHeader } from "@/lib/api/authorization";

import type { SessionManager } from "./sessionManager";

/**
 * Sends each request with the current session's token, if there is one.
 *
 * A 401 ends the session and opens the sign-in sheet. A write waits for the sheet, and is sent once
 * more if the same member signs in. A request that ends after another member has signed in, or
 * succeeds after sign-out, rejects with `session_changed`.
 */
export function createSessionClient(
  anonymousClient: ApiClient,
  manager: SessionManager,
): ApiClient {
  const sendWithSession: ApiClient = async (config) => {
    const { session } = manager.getState();
    const body = await anonymousClient({
      ...config,
      headers: { ...config.headers, ...(session && createBearerHeader(session.token)) },
    });
    const isSameMember = manager.getState().session?.memberId === session?.memberId;
    if (!isSameMember) throw new ApiError("session_changed");
    return body;
  };

  return async (config) => {
    const { session } = manager.getState();
    try {
      return await sendWithSession(config);
    } catch (error) {
      if (!session) throw error;
      const currentSession = manager.getState().session;
      if (currentSession && currentSession.memberId !== session.memberId) {
        throw new ApiError("session_changed", { cause: error });
      }
      if (!hasErrorCode(error, "unauthenticated")) throw error;
      const renewal = manager.renewSession(session);
      if (config.method !== "GET" && (await renewal)) return sendWithSession(config);
      throw error;
    }
  };
}
