import { createMapFileStore } from "@/dev/services/createMapFileStore";
import { createInterruptedFileStore } from "@/test/createInterruptedFileStore";
import { createPattern } from "@/test/createPattern";

import { loadThumbnailUri } from "./thumbnailCache";

const PNG = Uint8Array.of(1, 2, 3, 4);

test.each([0, 1, 2, 3, 4, 5, 6])(
  "after a kill at step %d the next load gives the whole image",
  async (stepCount) => {
    const fileStore = { ...createMapFileStore(), getUri: async (path) => path };
    const pattern = createPattern();
    const interruptedStore = createInterruptedFileStore(fileStore, stepCount);
    await Promise.allSettled([loadThumbnailUri(interruptedStore, pattern, async () => PNG)]);

    const path = await loadThumbnailUri(fileStore, pattern, async () => PNG);

    expect(await fileStore.readBytes(path)).toEqual(PNG);
  },
);
