/** Callers share one run of `load`. After a failure, the next call runs it again. */
export function shareLoad<Result>(
  load: () => Promise<Result>
): () => Promise<Result> {
  let result: Promise<Result> | undefined;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = undefined;
      throw error;
    });
    return result;
  };
}
