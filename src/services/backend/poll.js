const RETRY_AFTER = 5000;

/** Makes a watch of what cannot be listened to: it fetches its rows now, and again after each `interval`. */
export function watchByPolling(fetchRows, interval, { onRows, onError }) {
  let isStopped = false;
  let timer;

  async function poll() {
    const [{ status, value, reason }] = await Promise.allSettled([fetchRows()]);
    if (isStopped) return;
    timer = setTimeout(poll, status === 'fulfilled' ? interval : RETRY_AFTER);
    if (status === 'fulfilled') onRows(value);
    else onError(reason);
  }

  poll();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
