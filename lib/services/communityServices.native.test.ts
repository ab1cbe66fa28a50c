import { File } from "expo-file-system";

import { deviceNetworkStatus } from "./networkStatus";
import { deviceTokenStore } from "./tokenStore";
import { createDeviceUploadFile, type UploadFile } from "./uploadFile";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const { ExpoNetwork, ExpoSecureStore } = globalThis.expo.modules;

test("the token store writes to and deletes from the keychain", async () => {
  const keychain = new Map();
  ExpoSecureStore.setValueWithKeyAsync.mockImplementation((value, key) => keychain.set(key, value));
  ExpoSecureStore.getValueWithKeyAsync.mockImplementation((key) => keychain.get(key));
  ExpoSecureStore.deleteValueWithKeyAsync.mockImplementation((key) => keychain.delete(key));

  await deviceTokenStore.setItem("session", "secret");
  expect(await deviceTokenStore.getItem("session")).toBe("secret");

  await deviceTokenStore.removeItem("session");
  expect(keychain.size).toBe(0);
});

describe("an upload file", () => {
  const getFile = ({ part }: UploadFile) => new File((part as any).uri);

  test("keeps its bytes when another upload starts", async () => {
    const upload = await createDeviceUploadFile(Uint8Array.of(1, 2, 3));

    await createDeviceUploadFile(Uint8Array.of(4));

    expect([...(await getFile(upload).bytes())]).toEqual([1, 2, 3]);
  });

  test("is deleted on release", async () => {
    const upload = await createDeviceUploadFile(Uint8Array.of(1));

    upload.release();

    expect(getFile(upload).exists).toBe(false);
  });
});

describe("the network status", () => {
  function subscribeWith(initialState: object) {
    ExpoNetwork.getNetworkStateAsync.mockResolvedValue(initialState);
    const statuses: boolean[] = [];
    deviceNetworkStatus.subscribe((isOnline) => statuses.push(isOnline));
    const [, emitState] = ExpoNetwork.addListener.mock.lastCall;
    return { statuses, emitState };
  }

  const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

  test.each([
    [{ isConnected: false }, false],
    [{ isConnected: true, isInternetReachable: false }, true],
    [{}, true],
  ])("%j is online: %s", async (state, isOnline) => {
    const { statuses } = subscribeWith(state);
    await flushPromises();
    expect(statuses).toEqual([isOnline]);
  });

  test("ignores an initial state that arrives after a change", async () => {
    const { statuses, emitState } = subscribeWith({ isConnected: true });

    emitState({ isConnected: false });
    await flushPromises();

    expect(statuses).toEqual([false]);
  });
});
