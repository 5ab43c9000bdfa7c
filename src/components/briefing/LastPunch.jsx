import PunchRow from '../attendance/PunchRow';
import Card from '../common/Card';

/** Shows that the punch which led here was made. */
export default function LastPunch({ account: { punches, workplace } }) {
  if (punches.length === 0) return null;
  return (
    <Card>
      <PunchRow punch={punches.at(-1)} workplace={workplace} />
    </Card>
  );
}
