import { FIGURES } from '@muster/domain/attendance/days';
import { useIsWide } from '../../hooks/useIsWide';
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

export default function MonthFigures({ totals, ...props }) {
  const figures = Object.entries(FIGURES).map(([key, { label, isMinutes }]) => ({
    key,
    label,
    value: isMinutes ? asHours(totals[key]) : totals[key],
    tone: totals[key] > 0 ? TONES[key] : 'muted',
  }));
  return <FigureGrid figures={figures} columns={useIsWide() ? 8 : 4} variant="label" {...props} />;
}
