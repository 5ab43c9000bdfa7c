import { accountOn } from '@muster/domain/attendance/account';
import { HOUR } from '@muster/domain/time';
import PunchRow from '../attendance/PunchRow';
import Card from '../common/Card';

const SHOWN_FOR = 12 * HOUR;

/** Shows that the punch which led here was made. After a night shift, it belongs to the day before. */
export default function LastPunch({ facts }) {
  const last = facts.punches.findLast(({ at }) => at > facts.now - SHOWN_FOR);
  if (!last) return null;
  const { punches, workplace } = accountOn(last.shiftDate, facts);
  return (
    <Card>
      <PunchRow punch={punches.at(-1)} workplace={workplace} />
    </Card>
  );
}
