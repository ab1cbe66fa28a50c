import { randomUUID } from "node:crypto";

import { createRepositories } from "@/lib/storage/createRepositories";
import { createTestServices } from "@/test/createTestServices";

import { createSessionManager } from "./sessionManager";

const SESSION = { memberId: randomUUID(), token: "token" };
const KEYCHAIN_ERROR = new Error("the keychain is unavailable");

function createManager() {
  const services = createTestServices();
  const manager = createSessionManager(createRepositories(services).session, () => undefined);
  return { manager, tokenStore: services.tokenStore };
}

test("a sign-in whose token cannot be stored fails and leaves a guest", async () => {
  const { manager, tokenStore } = createManager();
  jest.spyOn(tokenStore, "setItem").mockRejectedValue(KEYCHAIN_ERROR);

  await expect(manager.startSession(SESSION)).rejects.toBe(KEYCHAIN_ERROR);

  expect(manager.getState().session).toBeNull();
});

test("a sign-out whose token cannot be removed fails and keeps the session", async () => {
  const { manager, tokenStore } = createManager();
  await manager.startSession(SESSION);
  jest.spyOn(tokenStore, "removeItem").mockRejectedValue(KEYCHAIN_ERROR);

  await expect(manager.endSession()).rejects.toBe(KEYCHAIN_ERROR);

  expect(manager.getState().session).toEqual(SESSION);
});
