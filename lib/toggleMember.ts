/** Returns `values` without `value` if it is there, and with it otherwise. */
export function toggleMember<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
