/** Returns a getter that calls `createValue` on first use and then keeps the result. */
export function createLazyValue<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
