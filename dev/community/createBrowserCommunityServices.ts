import AsyncStorage from "@react-native-async-storage/async-storage";

import type { CommunityServices } from "@/lib/services/communityServices";
import { socketLiveUpdates } from "@/lib/services/liveUpdates";
import { deviceNetworkStatus } from "@/lib/services/networkStatus";

import { createBlobUploadFile } from "./createBlobUploadFile";
import { getDevApiUrl } from "./getDevApiUrl";
import { API_PORT_STORAGE_KEY } from "./storageKeys";
import { TEST_LOGINS } from "./testLogins";

export function createBrowserCommunityServices(): CommunityServices {
  return {
    apiUrl: getDevApiUrl(location.host, localStorage.getItem(API_PORT_STORAGE_KEY) ?? undefined),
    createUploadFile: createBlobUploadFile,
    httpAdapter: "xhr",
    identityProviders: TEST_LOGINS,
    liveUpdates: socketLiveUpdates,
    networkStatus: deviceNetworkStatus,
    tokenStore: AsyncStorage,
  };
}
