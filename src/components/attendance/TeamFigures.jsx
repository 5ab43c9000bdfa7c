import Card from '../common/Card';
import FigureGrid from '../common/FigureGrid';
import { STANDINGS } from './punchLook';

/** `rows` come from `useTeamToday`. */
export default function TeamFigures({ rows, ...props }) {
  const figures = Object.entries(STANDINGS).map(([key, look]) => ({
    key,
    ...look,
    value: rows.filter(({ standing }) => standing === key).length,
  }));
  return (
    <Card>
      <FigureGrid figures={figures} {...props} />
    </Card>
  );
}
