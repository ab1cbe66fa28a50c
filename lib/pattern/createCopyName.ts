import { MAX_NAME_LENGTH } from "@/constants/limits";

const COPY_SUFFIX = " copy";

/** Shortens a long name to make room for the suffix, without splitting a surrogate pair. */
export function createCopyName(name: string): string {
  const stem = name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).replace(/[\uD800-\uDBFF]$/, "");
  return stem.trimEnd() + COPY_SUFFIX;
}
