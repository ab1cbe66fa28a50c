/** Fails if a bundle exported with source maps into the given directory holds development code. */
import { globSync, readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|scripts)\//;

const [exportDirectory] = process.argv.slice(2);

for (const platform of PLATFORMS) {
  const [mapPath] = globSync(path.join(exportDirectory, "**", platform, "*.map"));
  const { sources } = JSON.parse(readFileSync(mapPath, "utf8")) as { sources: string[] };
  if (!sources.some((source) => /^\/?AppRoot\.tsx$/.test(source))) {
    throw new Error(`the sources of ${mapPath} are not relative to the project root`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}
