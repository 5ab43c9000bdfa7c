import { sumOf } from '@muster/domain/lists';
import { t } from '@muster/domain/words';

export const rowName = (member) => (member.isOpenRow ? t('Open shifts') : member.name);

/** How many people work each of the named shifts on a day of the week. */
export const headcountsOn = (column, lines, types) =>
  types.map(({ name }) =>
    sumOf(lines, ({ row, cells }) =>
      Number(!row.member.isOpenRow && cells[column].shifts.some((shift) => shift.name === name)),
    ),
  );
