import type { KeyValueStore } from "@/lib/services/types";

import { createSerialQueue } from "./serialQueue";
import {
  parseVersionedJson,
  readUnlessCorrupt,
  serializeVersionedJson,
  type JsonFormat,
} from "./versionedJson";

export type RecordDefinition<Data> = JsonFormat<Data> & { key: string; defaultValue: Data };

export type RecordStore<Data> = {
  /** Rejects with `StoredDataError` if the stored value is invalid. */
  read(): Promise<Data>;
  /** Like `read`, but a corrupt value reads as the default. */
  readOrDefault(): Promise<Data>;
  /** Applies `change` to the latest value, and resolves with the result once it is stored. */
  update(change: (current: Data) => Data): Promise<Data>;
  /** Like `update`, but a corrupt value is replaced: `change` gets the default. */
  updateOrRepair(change: (current: Data) => Data): Promise<Data>;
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

  async function readValueOrDefault(): Promise<Data> {
    return (await readUnlessCorrupt(readValue())) ?? definition.defaultValue;
  }

  async function writeValue(input: Data): Promise<Data> {
    const value = definition.schema.parse(input);
    const text = serializeVersionedJson(definition, value);
    await keyValueStore.setItem(definition.key, text);
    lastWrite = { text, value };
    return value;
  }

  return {
    read: () => enqueue(readValue),
    readOrDefault: () => enqueue(readValueOrDefault),
    update: (change) => enqueue(async () => writeValue(change(await readValue()))),
    updateOrRepair: (change) => enqueue(async () => writeValue(change(await readValueOrDefault()))),
    clear: () => enqueue(() => keyValueStore.removeItem(definition.key)),
  };
}
