import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../redux/connection';
import { fetchTimesheet, signOff } from '../../services/payroll/payroll';
import { explain } from '../../utils/feedback';

/** A period's `timesheet` or the `failure` to load it. It stays on screen while `refresh()` fetches it again. */
export function useTimesheet({ startDate }) {
  const [answers, setAnswers] = useState({});
  const latest = useRef(null);
  const isOnline = useSelector(selectIsOnline);

  const refresh = useCallback(() => {
    const asking = fetchTimesheet(startDate);
    latest.current = asking;
    const keep = (answer) =>
      latest.current === asking &&
      setAnswers((known) => ({ [startDate]: { ...known[startDate], ...answer } }));
    return asking.then(
      (timesheet) => keep({ timesheet, failure: null }),
      (error) => keep({ failure: explain(error) }),
    );
  }, [startDate]);
  useEffect(() => {
    refresh();
  }, [refresh, isOnline]);

  /** Signs these lines off, or takes their signatures back. */
  async function sign(lines, isSigned = true) {
    await signOff(
      startDate,
      Object.fromEntries(lines.map(({ id, digest }) => [id, isSigned ? digest : null])),
    );
    await refresh();
  }

  return { ...answers[startDate], refresh, sign };
}
