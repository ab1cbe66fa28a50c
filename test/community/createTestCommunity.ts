import { createMemoryBackend } from "@/dev/memoryBackend/createMemoryBackend";
import { addMember, addPost, issueToken, type Member } from "@/dev/memoryBackend/state";
import type { IdentityProvider } from "@/lib/services/identity/types";
import { createRepositories } from "@/lib/storage/createRepositories";

import { createTestServices } from "../createTestServices";

function createLogin({ displayName, idToken }: Member): IdentityProvider {
  return {
    brand: "generic",
    label: `Continue as ${displayName}`,
    requestCredentials: async () => ({ provider: "google", idToken }),
  };
}

/** A phone on an in-memory backend, with the members Ada and Ben, and Fox's post "Ginger cat". */
export function createTestCommunity() {
  const backend = createMemoryBackend();
  const [ada, ben, fox] = ["Ada", "Ben", "Fox"].map((name) => addMember(backend.state, name));
  const post = addPost(backend.state, fox, { title: "Ginger cat" });
  let reportStatus = (_isOnline: boolean) => {};
  const services = createTestServices({
    ...backend.services,
    identityProviders: [ada, ben].map(createLogin),
    networkStatus: {
      subscribe(listener) {
        reportStatus = listener;
        listener(true);
        return () => undefined;
      },
    },
  });
  const repositories = createRepositories(services);

  return {
    ...{ backend, services, repositories, ada, ben, fox, post },
    setOnline: (isOnline: boolean) => reportStatus(isOnline),
    storeSession: (member: Member) =>
      repositories.session.update(() => ({
        memberId: member.id,
        token: issueToken(backend.state, member),
      })),
    /** Holds the route's requests until the returned function is called. */
    delayRequests(route: string) {
      const { promise, resolve } = Promise.withResolvers<void>();
      backend.faults.set(route, promise);
      return () => resolve();
    },
    countRequests: (route: string) =>
      backend.requests.filter((request) => request.route === route).length,
  };
}

export type TestCommunity = ReturnType<typeof createTestCommunity>;
