import { screen } from "@testing-library/react-native";

import { createDeviceServices } from "@/lib/services/createDeviceServices";
import { createRepositories } from "@/lib/storage/createRepositories";

import { createPattern } from "./createPattern";
import { renderApp } from "./renderApp";

const pattern = createPattern({ name: "Autumn fox" });

/** Every route, with a text that only its own screen shows once it has loaded. */
const ROUTES: [url: string, expectedText: string | RegExp][] = [
  ["/", "Autumn fox"],
  ["/stock", "Buttermilk"],
  ["/stock/kit", "Colors in the kit"],
  ["/stock/import", "Codes and quantities"],
  ["/colors", "A · Yellows and oranges"],
  ["/backup", "Keep your work safe"],
  ["/shopping-list", "What will you make?"],
  ["/pattern/[id]/count", /^(No beads yet|Short only)$/],
  ["/community", "Reviewed by a person"],
  ["/me", "Not signed in"],
  ["/pattern/[id]", "5 × 5 · 0 beads"],
  ["/scan", "Count every bead"],
  ["/scan/crop", "Count every bead"],
  ["/scan/review", "No scan to check"],
  ["/pattern/[id]/build", /^(Nothing to build yet|Ready to build)$/],
  ["/post/[id]", "No community"],
  ["/artist/[id]", "No community"],
  ["/publish?patternId=[id]", "Sign in to publish"],
  ["/account/profile", "Edit profile"],
  ["/account/posts", "My posts"],
  ["/account/saved", "Saved"],
  ["/account/following", "Following"],
  ["/account/blocked", "Blocked users"],
  ["/convert", "Turn any picture into beads"],
  ["/pattern/[id]/export", "Save to Photos"],
  ["/unknown", "Nothing here"],
];

test.each(ROUTES)("%s renders with the release services", async (url, expectedText) => {
  const services = createDeviceServices();
  await createRepositories(services).patterns.put(pattern);

  await renderApp(url.replace("[id]", pattern.id), services);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
