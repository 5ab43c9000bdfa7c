import { useEffect, useMemo, useState } from 'react';
import { trackPointsQuery } from '../../redux/attendance/queries';
import { watchTrack } from '../../services/attendance/tracker';
import { useLive } from '../useLive';

export function useTrack() {
  const [track, setTrack] = useState({ recording: null, waiting: [] });
  useEffect(() => watchTrack(setTrack), []);
  return track;
}

/** A `useLive` result for a route's points, with those that have not yet entered the outbox. */
export function useTrackPoints(sessionId) {
  const live = useLive(trackPointsQuery, sessionId ? { sessionId } : null);
  const { recording, waiting } = useTrack();

  return useMemo(() => {
    const unsent = waiting
      .map(({ fields }) => fields)
      .filter((fields) => sessionId && fields.sessionId === sessionId);
    const newest = sessionId && recording?.sessionId === sessionId ? recording.newest : [];
    const byTime = new Map([...live.rows, ...unsent, ...newest].map((point) => [point.at, point]));
    return { ...live, rows: [...byTime.values()].sort((a, b) => a.at - b.at) };
  }, [live, recording, waiting, sessionId]);
}
