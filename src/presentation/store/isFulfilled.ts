/** Resolves to false instead of rejecting. */
export function isFulfilled(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}
