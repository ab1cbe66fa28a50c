import type { AxiosRequestConfig } from "axios";
import Constants from "expo-constants";

import { createIdentityProviders, type IdentitySettings } from "./identity/createIdentityProviders";
import type { IdentityProvider } from "./identity/types";
import { socketLiveUpdates, type LiveUpdates } from "./liveUpdates";
import { deviceNetworkStatus, type NetworkStatus } from "./networkStatus";
import { deviceTokenStore } from "./tokenStore";
import type { KeyValueStore } from "./types";
import { createDeviceUploadFile, type CreateUploadFile } from "./uploadFile";

/** `extra.community` in the app config, which validates it at build time. */
export type CommunitySettings = IdentitySettings & { apiUrl?: string };

export type CommunityServices = {
  /** The server's origin, without a trailing slash. Null in a build without a community. */
  apiUrl: string | null;
  createUploadFile: CreateUploadFile;
  httpAdapter: AxiosRequestConfig["adapter"];
  identityProviders: IdentityProvider[];
  liveUpdates: LiveUpdates;
  networkStatus: NetworkStatus;
  /** Encrypted storage, for the session. */
  tokenStore: KeyValueStore;
};

export function createDeviceCommunityServices(): CommunityServices {
  const settings: CommunitySettings = Constants.expoConfig?.extra?.community ?? {};
  return {
    apiUrl: settings.apiUrl ?? null,
    createUploadFile: createDeviceUploadFile,
    // Unlike fetch, XMLHttpRequest reports upload progress.
    httpAdapter: "xhr",
    identityProviders: createIdentityProviders(settings),
    liveUpdates: socketLiveUpdates,
    networkStatus: deviceNetworkStatus,
    tokenStore: deviceTokenStore,
  };
}
