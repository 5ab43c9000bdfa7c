/** Callers share one run of `work`. After a failure, the next one starts afresh. */
export function once(work) {
  let running = null;
  return () => {
    running ??= work().catch((error) => {
      running = null;
      throw error;
    });
    return running;
  };
}
