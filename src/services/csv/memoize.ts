/** Caches the results of `parseText`, for columns whose values repeat. */
export function memoize<Result>(
  parseText: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, { result: Result }>();
  return text => {
    let cached = cache.get(text);
    if (!cached) {
      cached = { result: parseText(text) };
      cache.set(text, cached);
    }
    return cached.result;
  };
}
