import { useEffect, useEffectEvent, useRef } from 'react';

/** Reports a row of a live list each time its time `field` moves on from when the list was first live. */
export function useArrivals({ rows, status }, field, onArrival) {
  const seen = useRef(null);
  const report = useEffectEvent(onArrival);

  useEffect(() => {
    if (status !== 'live') return;
    seen.current ??= { start: Math.max(0, ...rows.map((row) => row[field])), times: new Map() };
    const { start, times } = seen.current;
    for (const row of rows) {
      if (row[field] <= (times.get(row.id) ?? start)) continue;
      times.set(row.id, row[field]);
      report(row);
    }
  }, [rows, status, field]);
}
