import { t } from '@muster/domain/words';
import Chips from '../common/Chips';
import Select from '../common/form/Select';

const MOST_CHIPS = 3;

/** One of `workplaces` by its id or, if it `offersAll`, null. It shows nothing where there is only one. */
export default function WorkplaceChoice({ workplaces, offersAll = false, value, onChange }) {
  const options = [
    ...(offersAll ? [{ value: null, label: t('All workplaces') }] : []),
    ...workplaces.map(({ id, officeName }) => ({ value: id, label: officeName })),
  ];
  if (workplaces.length < 2) return null;
  const Choice = !offersAll && options.length <= MOST_CHIPS ? Chips : Select;
  return <Choice label={t('Workplace')} options={options} value={value} onChange={onChange} />;
}
