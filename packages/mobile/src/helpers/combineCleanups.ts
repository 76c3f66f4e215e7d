/** Returns one function that runs all of `cleanups`. */
export function combineCleanups(...cleanups: (() => void)[]): () => void {
  return () => cleanups.forEach(cleanup => cleanup());
}
