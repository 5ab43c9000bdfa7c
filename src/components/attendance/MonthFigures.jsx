import { FIGURES } from '@muster/domain/attendance/days';
import FigureGrid from '../common/FigureGrid';

const TONES = {
  late: 'amber',
  early: 'amber',
  absent: 'red',
  leave: 'violet',
  trip: 'indigo',
  flagged: 'red',
};

const asHours = (minutes) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')} h`;

/** One of a month's totals, as a FigureGrid takes it. */
export const figureOf = (key, total) => ({
  key,
  label: FIGURES[key].label,
  value: FIGURES[key].isMinutes ? asHours(total) : total,
  tone: total > 0 ? TONES[key] : 'muted',
});

export default function MonthFigures({ totals, ...props }) {
  const figures = Object.keys(FIGURES).map((key) => figureOf(key, totals[key]));
  return <FigureGrid figures={figures} variant="label" {...props} />;
}
