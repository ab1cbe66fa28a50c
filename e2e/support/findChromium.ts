import { existsSync } from "node:fs";
import path from "node:path";

/** `CHROMIUM_PATH`, else Chromium on `PATH`, else undefined for Playwright's own download. */
export function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
