import { createMapFileStore } from "@/dev/services/createMapFileStore";
import { createInterruptedFileStore } from "@/test/createInterruptedFileStore";

import { readAtomicText, writeAtomically } from "./atomicFile";

test.each([0, 1, 2, 3, 4, 5, 6])(
  "a write that fails after step %d rejects exactly if the old content stays",
  async (stepCount) => {
    const fileStore = createMapFileStore();
    await writeAtomically(fileStore, "file", "old");

    const [{ status }] = await Promise.allSettled([
      writeAtomically(createInterruptedFileStore(fileStore, stepCount), "file", "new"),
    ]);

    expect(await readAtomicText(fileStore, "file")).toBe(status === "rejected" ? "old" : "new");
  },
);
