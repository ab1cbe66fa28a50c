import type { KeyValueStore } from "@/lib/services/types";

import { createSerialQueue } from "./serialQueue";
import { parseVersionedJson, serializeVersionedJson, type JsonFormat } from "./versionedJson";

export type RecordDefinition<Data> = JsonFormat<Data> & { key: string; defaultValue: Data };

export type RecordStore<Data> = {
  /** Rejects with `StoredDataError` if the stored value is invalid. */
  read(): Promise<Data>;
  /** Applies `change` to the latest value, and resolves with the result once it is stored. */
  update(change: (current: Data) => Data): Promise<Data>;
  /** Returns to the default value, even if the stored one is invalid. */
  clear(): Promise<void>;
};

/** One small, versioned, validated record in the key-value store. */
export function createRecordStore<Data>(
  keyValueStore: KeyValueStore,
  definition: RecordDefinition<Data>,
): RecordStore<Data> {
  const enqueue = createSerialQueue();
  // Spares a run of updates from validating what the previous one has just written.
  let lastWrite: { text: string; value: Data } | undefined;

  async function readValue(): Promise<Data> {
    const text = await keyValueStore.getItem(definition.key);
    if (text === lastWrite?.text) return lastWrite.value;
    return text === null ? definition.defaultValue : parseVersionedJson(definition, text);
  }

  return {
    read: () => enqueue(readValue),
    update: (change) =>
      enqueue(async () => {
        const value = definition.schema.parse(change(await readValue()));
        const text = serializeVersionedJson(definition, value);
        await keyValueStore.setItem(definition.key, text);
        lastWrite = { text, value };
        return value;
      }),
    clear: () => enqueue(() => keyValueStore.removeItem(definition.key)),
  };
}
