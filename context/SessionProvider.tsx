import { onlineManager, useQueryClient, type QueryClient } from "@tanstack/react-query";
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from "react";

import { createApiClient, type ApiClient } from "@/lib/api/apiClient";
import { communityQueryKeys } from "@/lib/community/queryKeys";
import { createSessionClient } from "@/lib/community/sessionClient";
import {
  createSessionManager,
  type SessionManager,
  type SessionState,
} from "@/lib/community/sessionManager";
import type { Services } from "@/lib/services/types";
import type { Repositories } from "@/lib/storage/createRepositories";
import type { Session } from "@/lib/storage/sessionRecord";

import { useRepositories, useServices } from "./ServicesProvider";

type Community = {
  /** Sends the bearer header while there is a session. */
  client: ApiClient;
  anonymousClient: ApiClient;
  sessionManager: SessionManager;
};

const CommunityContext = createContext<Community | null>(null);

function createCommunity(
  services: Services,
  repositories: Repositories,
  queryClient: QueryClient,
): Community {
  const filters = { queryKey: communityQueryKeys.all };
  const sessionManager = createSessionManager(repositories.session, (previousSession) => {
    void repositories.feedCache.clear();
    if (previousSession === null) {
      // A guest's data is public, so it stays on screen until the member's version arrives.
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    } else {
      void queryClient.resetQueries(filters);
    }
  });
  const anonymousClient = createApiClient(services);
  const client = createSessionClient(anonymousClient, sessionManager);
  return { client, anonymousClient, sessionManager };
}

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const repositories = useRepositories();
  const queryClient = useQueryClient();
  const [community] = useState(() => createCommunity(services, repositories, queryClient));
  const { subscribe, getState, restoreSession } = community.sessionManager;
  const isRestored = useSyncExternalStore(subscribe, () => getState().isRestored);

  useEffect(() => void restoreSession(), [restoreSession]);
  useEffect(() => onlineManager.setEventListener(services.networkStatus.subscribe), [services]);

  return <CommunityContext value={community}>{isRestored && children}</CommunityContext>;
}

export function useCommunity(): Community {
  const community = use(CommunityContext);
  if (!community) throw new Error("no SessionProvider above this component");
  return community;
}

export function useSessionState(): SessionState {
  const { subscribe, getState } = useCommunity().sessionManager;
  return useSyncExternalStore(subscribe, getState);
}

/** Null for a guest. */
export function useSession(): Session | null {
  const { subscribe, getState } = useCommunity().sessionManager;
  return useSyncExternalStore(subscribe, () => getState().session);
}
