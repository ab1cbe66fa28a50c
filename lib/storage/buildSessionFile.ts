import { z } from "zod";

import { encodeBase64 } from "@/lib/base64";
import { buildSessionFieldsSchema, type BuildSession } from "@/lib/build/buildSession";
import { arePlacementsValid, type Placements } from "@/lib/build/placements";

import { decodeStoredBase64 } from "./decodeStoredBase64";
import { parseVersionedJson, serializeVersionedJson, StoredDataError } from "./versionedJson";

const BUILD_SESSION_FORMAT = {
  version: 1,
  schema: buildSessionFieldsSchema.extend({ placements: z.string() }),
};

/** Little-endian 32-bit values, in a buffer of their own. */
export function encodePlacements(placements: Placements): Uint8Array {
  return new Uint8Array(placements.slice().buffer);
}

export function decodePlacements(bytes: Uint8Array): Placements {
  if (bytes.length % Uint32Array.BYTES_PER_ELEMENT !== 0) throw new StoredDataError("corrupt");
  return new Uint32Array(new Uint8Array(bytes).buffer);
}

/** Throws `StoredDataError` unless the placements fit the session's pattern size. */
export function validatePlacements(session: BuildSession): BuildSession {
  if (!arePlacementsValid(session.placements, session.patternSize)) {
    throw new StoredDataError("corrupt");
  }
  return session;
}

/** A whole session as one versioned JSON text, for a backup. */
export function serializeBuildSession(session: BuildSession): string {
  const placements = encodeBase64(session.placements);
  return serializeVersionedJson(BUILD_SESSION_FORMAT, { ...session, placements });
}

/** Throws `StoredDataError` unless `text` is a valid session. */
export function parseBuildSession(text: string): BuildSession {
  const data = parseVersionedJson(BUILD_SESSION_FORMAT, text);
  const placements = decodePlacements(decodeStoredBase64(data.placements));
  return validatePlacements({ ...data, placements });
}
