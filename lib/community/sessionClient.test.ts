import { createApiClient } from "@/lib/api/apiClient";
import { deleteAccount, getAccount, listPosts, savePost } from "@/lib/api/generated/endpoints";
import { issueToken, type Member } from "@/dev/memoryBackend/state";
import { createTestCommunity } from "@/test/community/createTestCommunity";

import { createSessionClient } from "./sessionClient";
import { createSessionManager } from "./sessionManager";

beforeEach(() => jest.useFakeTimers());

async function createSignedInClient() {
  const community = createTestCommunity();
  const { backend, services, repositories } = community;
  const manager = createSessionManager(repositories.session, () => undefined);
  const signInAs = (member: Member) =>
    manager.startSession({ memberId: member.id, token: issueToken(backend.state, member) });
  await signInAs(community.ada);
  const client = createSessionClient(createApiClient(services), manager);
  return { ...community, manager, signInAs, client };
}

test("a 401 clears the stored token and opens the sheet", async () => {
  const { backend, repositories, manager, client } = await createSignedInClient();
  backend.state.memberIdsByToken.clear();

  await expect(listPosts({}, { client })).rejects.toMatchObject({ code: "unauthenticated" });
  await jest.runAllTimersAsync();

  expect(await repositories.session.read()).toBeNull();
  expect(manager.getState()).toMatchObject({ session: null, signInReason: "expired" });
});

test("a write that got a 401 is not repeated for another member", async () => {
  const { backend, ada, ben, manager, signInAs, client } = await createSignedInClient();
  backend.state.memberIdsByToken.clear();
  const outcome = deleteAccount({ client }).catch((error) => error.code);
  await jest.runAllTimersAsync();

  await signInAs(ben);
  manager.closeSignIn();

  expect(await outcome).toBe("unauthenticated");
  expect(backend.state.members).toEqual(expect.arrayContaining([ada, ben]));
});

test("a write that got a 401 is dropped when the sheet is dismissed", async () => {
  const { backend, post, manager, countRequests, client } = await createSignedInClient();
  backend.state.memberIdsByToken.clear();
  const outcome = savePost(post.id, { client }).catch((error) => error.code);
  await jest.runAllTimersAsync();

  manager.closeSignIn();

  expect(await outcome).toBe("unauthenticated");
  expect(countRequests("PUT /saves/:id")).toBe(1);
});

test("a response for the previous member is rejected", async () => {
  const { ben, delayRequests, signInAs, client } = await createSignedInClient();
  const releaseResponse = delayRequests("GET /account");
  const request = getAccount({ client });

  await signInAs(ben);
  releaseResponse();

  await expect(request).rejects.toMatchObject({ code: "session_changed" });
});

test("a late 401 for the previous member keeps the new session", async () => {
  const { backend, ben, delayRequests, manager, signInAs, client } = await createSignedInClient();
  const releaseResponse = delayRequests("GET /account");
  backend.state.memberIdsByToken.clear();
  const request = getAccount({ client }).catch(() => undefined);

  await signInAs(ben);
  releaseResponse();
  await request;
  await jest.runAllTimersAsync();

  expect(manager.getState()).toMatchObject({ session: { memberId: ben.id }, signInReason: null });
});

test("an unreadable stored session leaves a guest who can sign in", async () => {
  const { services, ben, manager, signInAs } = await createSignedInClient();
  await services.tokenStore.setItem("session", "{");

  await manager.restoreSession();
  expect(manager.getState()).toMatchObject({ isRestored: true, session: null });

  await signInAs(ben);
  expect(manager.getState().session?.memberId).toBe(ben.id);
});
