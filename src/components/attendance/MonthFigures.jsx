import { FIGURES } from '@muster/domain/attendance/days';
import { formatCount } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import FigureGrid from '../common/FigureGrid';
import { clockLength } from './dayLook';

const TONES = {
  late: 'amber',
  early: 'amber',
  absent: 'red',
  leave: 'violet',
  trip: 'indigo',
  flagged: 'red',
};

const asHours = (minutes) => t('figure|{hours} h', { hours: clockLength(minutes) });

/** One of a month's totals, as a FigureGrid takes it. */
export const figureOf = (key, total) => ({
  key,
  label: say(FIGURES[key].label),
  value: FIGURES[key].isMinutes ? asHours(total) : formatCount(total),
  tone: total > 0 ? TONES[key] : 'muted',
});

export default function MonthFigures({ totals, ...props }) {
  const figures = Object.keys(FIGURES).map((key) => figureOf(key, totals[key]));
  return <FigureGrid figures={figures} variant="label" {...props} />;
}
