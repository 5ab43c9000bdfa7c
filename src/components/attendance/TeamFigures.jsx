import { useIsWide } from '../../hooks/useIsWide';
import Card from '../common/Card';
import FigureGrid from '../common/FigureGrid';
import { STANDINGS } from './punchLook';

/** `rows` come from `useTeamToday`. */
export default function TeamFigures({ rows, ...props }) {
  const figures = Object.entries(STANDINGS).map(([key, { label, tone }]) => {
    const value = rows.filter(({ standing }) => standing === key).length;
    return { key, label, value, tone: value > 0 ? tone : 'muted' };
  });
  return (
    <Card>
      <FigureGrid figures={figures} columns={useIsWide() ? 6 : 3} {...props} />
    </Card>
  );
}
