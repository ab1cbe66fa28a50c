import Constants from "expo-constants";

import {
  createDeviceCommunityServices,
  type CommunityServices,
} from "@/lib/services/communityServices";

import { getDevApiUrl } from "./getDevApiUrl";
import { TEST_LOGINS } from "./testLogins";

/** With `API_URL` set, that server and the real providers. Otherwise the development server. */
export function createPhoneCommunityServices(): CommunityServices {
  const services = createDeviceCommunityServices();
  if (services.apiUrl !== null) return services;
  return {
    ...services,
    apiUrl: getDevApiUrl(Constants.expoConfig?.hostUri ?? "localhost"),
    identityProviders: TEST_LOGINS,
  };
}
