import { getCommunityPlugins, readCommunitySettings } from "./communityConfig";

const WEB_CLIENT_ID = "1-web.apps.googleusercontent.com";
const IOS_CLIENT_ID = "1-ios.apps.googleusercontent.com";

test("empty variables give a build without a community", () => {
  expect(readCommunitySettings({ API_URL: " ", OIDC_NAME: "" })).toEqual({});
});

test("the API address is reduced to its origin", () => {
  const { apiUrl } = readCommunitySettings({ API_URL: "https://API.example.com:443/" });
  expect(apiUrl).toBe("https://api.example.com");
});

test.each([
  [{ API_URL: "http://api.example.com" }, "https://"],
  [{ API_URL: "api.example.com" }, "https://"],
  [{ API_URL: "https://example.com/api" }, "no path"],
  [{ GOOGLE_IOS_CLIENT_ID: IOS_CLIENT_ID }, "requires GOOGLE_WEB_CLIENT_ID"],
  [{ OIDC_NAME: "Chat" }, "set together"],
])("%j is refused", (environment, expectedMessage) => {
  expect(() => readCommunitySettings(environment)).toThrow(expectedMessage);
});

test("the iOS client id gives Google's URL scheme", () => {
  const settings = readCommunitySettings({
    GOOGLE_WEB_CLIENT_ID: WEB_CLIENT_ID,
    GOOGLE_IOS_CLIENT_ID: IOS_CLIENT_ID,
  });

  expect(getCommunityPlugins(settings)).toContainEqual([
    "@react-native-google-signin/google-signin",
    { iosUrlScheme: "com.googleusercontent.apps.1-ios" },
  ]);
});
