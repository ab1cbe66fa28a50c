/** 50 characters of up to 4 bytes each stay under the usual limit of 255 bytes. */
const MAX_STEM_LENGTH = 50;

/** Builds a file name that is safe on any file system and in a URI, from a user's text. */
export function createFileName(text: string, extension: string): string {
  const words = text
    .normalize("NFC")
    .replace(/[^\p{L}\p{M}\p{N}_-]+/gu, " ")
    .trim();
  const stem = Array.from(words).slice(0, MAX_STEM_LENGTH).join("").trim();
  return `${stem || "Peglight"}.${extension}`;
}
