import { readFileSync } from "node:fs";

import * as fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { MAX_BACKUP_BYTES } from "@/constants/limits";
import { countBeads } from "@/lib/pattern/countBeads";
import { createStorage, readAllData, restoreBytes } from "@/test/backups";
import { createBeadCounts, getQuantities } from "@/test/createStock";

import { BackupError } from "./backupError";
import { getEntryPaths, MANIFEST_PATH, MAX_JSON_ENTRY_BYTES } from "./backupFormat";
import { openBackup } from "./openBackup";

const VERSION_1_BACKUP = new Uint8Array(readFileSync("test/fixtures/backup-v1.zip"));
const SCAN_ID = "0b6f3a54-1c1d-4f0e-8a52-6f1d2c3b4a01";
const CANVAS_ID = "0b6f3a54-1c1d-4f0e-8a52-6f1d2c3b4a02";

/** Rewrites one entry of the fixture, with valid checksums. Null removes the entry. */
function editEntry(path: string, edit: (text: string) => string | null) {
  const entries = unzipSync(VERSION_1_BACKUP);
  const text = edit(strFromU8(entries[path]));
  if (text === null) delete entries[path];
  else entries[path] = strToU8(text);
  return zipSync(entries);
}

async function readRestoredData(bytes: Uint8Array) {
  const storage = createStorage();
  await restoreBytes(storage, bytes);
  return readAllData(storage);
}

test("version 1 opens whole", async () => {
  const { bundles, stock, stockSettings, buildSettings } = await readRestoredData(VERSION_1_BACKUP);
  const [scan, canvas] = bundles;

  expect(scan.pattern).toMatchObject({
    id: SCAN_ID,
    name: "Heart",
    source: "scan",
    width: 5,
    height: 5,
  });
  expect(countBeads(scan.pattern.cells)).toEqual(createBeadCounts({ F5: 15, H2: 1 }));
  expect(scan.sourceImage?.subarray(0, 2)).toEqual(Uint8Array.of(0xff, 0xd8));
  expect(scan.buildSession?.placements).toHaveLength(3);
  expect(canvas).toMatchObject({
    pattern: { id: CANVAS_ID, name: "小星星" },
    sourceImage: null,
    buildSession: null,
  });
  expect(getQuantities(stock)).toEqual({ A1: 150, F5: 2000 });
  expect(stock.subtractedAt).toEqual({ [SCAN_ID]: "2027-01-09T18:30:00.000Z" });
  expect(stockSettings).toEqual({ brand: "hama", bagSize: 500 });
  expect(buildSettings).toMatchObject({ brightness: 40 });
});

test("a backup that was unpacked and compressed again gives the same result", async () => {
  const recompressed = zipSync({
    "Peglight backup": unzipSync(VERSION_1_BACKUP),
    "__MACOSX/._x": strToU8("x"),
  });

  expect(await readRestoredData(recompressed)).toEqual(await readRestoredData(VERSION_1_BACKUP));
});

test("an archive with backslashes in its paths gives the same result", async () => {
  const entries = Object.entries(unzipSync(VERSION_1_BACKUP));
  const bytes = zipSync(
    Object.fromEntries(entries.map(([path, content]) => [path.replaceAll("/", "\\"), content])),
  );

  expect(await readRestoredData(bytes)).toEqual(await readRestoredData(VERSION_1_BACKUP));
});

test("an archive with a comment gives the same result", async () => {
  const comment = "My beads";
  const bytes = Buffer.concat([VERSION_1_BACKUP, Buffer.from(comment)]);
  bytes.writeUint16LE(comment.length, VERSION_1_BACKUP.length - 2);

  expect(await readRestoredData(bytes)).toEqual(await readRestoredData(VERSION_1_BACKUP));
});

/** Sets the encryption flag of the directory's last entry, which is the manifest. */
function markManifestEncrypted() {
  const bytes = Buffer.from(VERSION_1_BACKUP);
  bytes[bytes.lastIndexOf("PK\x01\x02") + 8] |= 1;
  return bytes;
}

const canvasPath = getEntryPaths(CANVAS_ID).pattern;
const raiseVersion = (text: string) => text.replace('"formatVersion":1', '"formatVersion":2');

test.each([
  ["an empty file", "foreign", new Uint8Array()],
  ["a text file", "foreign", strToU8("Code,Quantity\nA1,100\nB5,200\n")],
  ["another ZIP archive", "foreign", zipSync({ "photo.jpg": strToU8("x") })],
  ["half a backup", "truncated", VERSION_1_BACKUP.subarray(0, VERSION_1_BACKUP.length / 2)],
  ["a backup without its last byte", "truncated", VERSION_1_BACKUP.subarray(0, -1)],
  ["an archive with a password", "encrypted", markManifestEncrypted()],
  ["a newer manifest", "newer_version", editEntry(MANIFEST_PATH, raiseVersion)],
  ["a newer pattern", "newer_version", editEntry(canvasPath, raiseVersion)],
  [
    "an oversized entry",
    "oversized",
    editEntry(canvasPath, (text) => text.padEnd(MAX_JSON_ENTRY_BYTES + 1)),
  ],
  ["a missing pattern", "corrupt", editEntry(canvasPath, () => null)],
  ["a missing photo", "corrupt", editEntry(getEntryPaths(SCAN_ID).sourceImage, () => null)],
  [
    "a pattern under another's id",
    "corrupt",
    editEntry(canvasPath, (text) => text.replace(CANVAS_ID, SCAN_ID)),
  ],
  [
    "an id that is a path",
    "corrupt",
    editEntry(MANIFEST_PATH, (text) => text.replace(CANVAS_ID, "../x")),
  ],
  [
    "a negative quantity",
    "corrupt",
    editEntry(MANIFEST_PATH, (text) => text.replace(":150", ":-1")),
  ],
])("%s is refused as %s, and nothing changes", async (_description, reason, bytes) => {
  const storage = createStorage();

  await expect(restoreBytes(storage, bytes)).rejects.toMatchObject({ reason });

  expect(await readAllData(storage)).toEqual(await readAllData(createStorage()));
});

test("an oversized file is refused without being read", async () => {
  const readBytes = jest.fn();

  await expect(openBackup({ size: MAX_BACKUP_BYTES + 1, readBytes })).rejects.toMatchObject({
    reason: "oversized",
  });

  expect(readBytes).not.toHaveBeenCalled();
});

test("a flipped bit anywhere is either refused or harmless", async () => {
  const expectedData = await readRestoredData(VERSION_1_BACKUP);
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(VERSION_1_BACKUP.length - 1)),
      fc.nat(7),
      async (offset, bit) => {
        const bytes = VERSION_1_BACKUP.slice();
        bytes[offset] ^= 1 << bit;

        const outcome = await readRestoredData(bytes).catch((error) => error);

        if (!(outcome instanceof BackupError)) expect(outcome).toEqual(expectedData);
      },
    ),
    { numRuns: 400 },
  );
});
