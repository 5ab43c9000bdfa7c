/** Makes a watch of what cannot be listened to: it fetches its rows now, and again after each `interval`. */
export function watchByPolling(fetchRows, interval, { onRows, onError }) {
  let isStopped = false;
  let timer;

  async function poll() {
    const whileWatched = (report) => (outcome) => !isStopped && report(outcome);
    await fetchRows().then(whileWatched(onRows), whileWatched(onError));
    if (!isStopped) timer = setTimeout(poll, interval);
  }

  poll();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
