import { createContext, runInContext } from "node:vm";

import type { BackgroundRunner } from "@/lib/backgroundRunner";

/**
 * Runs tasks as a worklet runtime does: from the code and closure that Babel's worklets plugin
 * attached to them, in a context without modules, on copies of the arguments. Only the
 * `*.native.test.ts` and `*.test.tsx` files are compiled with that plugin.
 */
export function createWorkletRunner(): BackgroundRunner {
  const context = createContext();
  // A `node:vm` context resolves globals slowly, so the built-ins that loops use are bound once.
  runInContext("const Math = globalThis.Math;", context);

  function copyValue(value, copies = new Map()) {
    if (value === null || (typeof value !== "object" && typeof value !== "function")) return value;
    if (!copies.has(value)) copies.set(value, copyObject(value, copies));
    return copies.get(value);
  }

  function copyObject(value, copies) {
    if (typeof value === "function") {
      if (!value.__initData) throw new TypeError(`function ${value.name} is not a worklet`);
      const unbound = runInContext(`(${value.__initData.code})`, context);
      const self = { __closure: copyValue(value.__closure, copies), _recur: unbound };
      return unbound.bind(self);
    }
    if (ArrayBuffer.isView(value)) return (value as Uint8Array).slice();
    if (Array.isArray(value)) return value.map((item) => copyValue(item, copies));
    const typeName = value.constructor?.name ?? "Object";
    if (typeName === "Map") return new Map(copyValue([...value], copies));
    if (typeName === "Set") return new Set(copyValue([...value], copies));
    if (typeName !== "Object") throw new TypeError(`a ${typeName} cannot cross runtimes`);
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, copyValue(item, copies)]),
    );
  }

  return async (task, ...taskArguments) => copyValue(copyValue(task)(...copyValue(taskArguments)));
}
