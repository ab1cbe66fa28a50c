import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

import type { ErrorBody, PostDecidedEvent } from "@/lib/api/generated/schemas";
import type { CommunityServices } from "@/lib/services/communityServices";
import type { DecisionSubscription } from "@/lib/services/liveUpdates";

import { ROUTES } from "./routes";
import { createState, HttpError, MEMORY_API_URL, type BackendState } from "./state";

const ID_PATTERN = /[0-9a-f-]{36}/;

type HttpResponse = { status: number; data: unknown };

/** Replaces a route's response. A promise delays the request, and then lets it through. */
type Fault = HttpResponse | "unreachable" | "timeout" | Promise<void>;

type MemoryBackend = {
  state: BackendState;
  /** By route, such as "PUT /saves/:id", or "*" for all. */
  faults: Map<string, Fault>;
  requests: { route: string; token: string | undefined }[];
  subscriptions: Set<DecisionSubscription>;
  decidePost(decision: PostDecidedEvent): void;
  services: Pick<CommunityServices, "apiUrl" | "httpAdapter" | "liveUpdates">;
};

/** The API's routes in memory, as an axios adapter, for tests without the Flask server. */
export function createMemoryBackend(): MemoryBackend {
  const state = createState();
  const faults: MemoryBackend["faults"] = new Map();
  const requests: MemoryBackend["requests"] = [];
  const subscriptions: MemoryBackend["subscriptions"] = new Set();

  async function getResponse(config: InternalAxiosRequestConfig): Promise<HttpResponse> {
    const { pathname, searchParams: query } = new URL(`${config.baseURL}${config.url}`);
    const route = `${config.method?.toUpperCase()} ${pathname.replace(ID_PATTERN, ":id")}`;
    const token = config.headers.get("Authorization")?.toString().replace("Bearer ", "");
    requests.push({ route, token });

    const fault = await (faults.get(route) ?? faults.get("*"));
    if (fault === "unreachable") throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    if (fault === "timeout") {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError("timeout exceeded", AxiosError.ETIMEDOUT);
    }
    if (fault) return fault;

    try {
      const viewer = state.members.find(({ id }) => id === state.memberIdsByToken.get(token ?? ""));
      if (token && !viewer) throw new HttpError(401, "unauthenticated");
      if (!(route in ROUTES)) throw new HttpError(404, "not_found");
      const id = ID_PATTERN.exec(pathname)?.[0] ?? "";
      const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
      const result = ROUTES[route]({ state, token, viewer, id, query, body });
      return { status: result === undefined ? 204 : 200, data: JSON.stringify(result) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const data: ErrorBody = { code: error.code, message: error.message };
      return { status: error.status, data };
    }
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const response = { ...(await getResponse(config)), statusText: "", headers: {}, config };
    if (response.status < 400) return response;
    throw new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return {
    state,
    faults,
    requests,
    subscriptions,
    decidePost({ postId, ...decision }) {
      state.posts = state.posts.map((post) =>
        post.id === postId ? { ...post, ...decision } : post,
      );
      subscriptions.forEach(({ onDecision }) => onDecision({ postId, ...decision }));
    },
    services: {
      apiUrl: MEMORY_API_URL,
      httpAdapter,
      liveUpdates: {
        subscribeToDecisions(subscription) {
          subscriptions.add(subscription);
          return () => subscriptions.delete(subscription);
        },
      },
    },
  };
}
