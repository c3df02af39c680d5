/** Returns a function that runs `initialize` once and shares its promise among all callers. */
export function memoizeInitializer<Result>(
  initialize: () => Promise<Result>,
): () => Promise<Result> {
  let promise: Promise<Result> | undefined;
  return () => (promise ??= initialize());
}
