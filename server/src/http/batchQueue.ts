/** Returns a function that resumes its callers in order, one batch per turn of the event loop. */
export function createBatchQueue(
  getBatchSize: () => number,
): () => Promise<void> {
  const waitingCallers: (() => void)[] = [];

  function releaseBatch(): void {
    waitingCallers.splice(0, getBatchSize()).forEach(resume => resume());
    if (waitingCallers.length > 0) {
      setImmediate(releaseBatch);
    }
  }

  return () => {
    if (waitingCallers.length === 0) {
      setImmediate(releaseBatch);
    }
    return new Promise(resume => waitingCallers.push(resume));
  };
}
