import { addDays, dateAt } from '@muster/domain/calendar';
import { MAIN_WORKPLACE } from '@muster/domain/directory/workplaces';
import { declareArea } from '../platform/areas.js';
import { areaCallable } from '../platform/callable.js';
import { fetchIds, inBatch } from '../platform/database.js';
import { calendarFile } from './calendarFile.js';
import { edit, repeat } from './drafts.js';
import { takeShift } from './openShifts.js';
import { publish } from './publish.js';
import { remindOfShift } from './reminders.js';
import { savePattern, saveShiftTypes } from './settings.js';
import { askSwap, moveSwap } from './swaps.js';

export const rota = areaCallable(
  {
    saveShiftTypes,
    savePattern,
    edit,
    repeat,
    publish,
    takeShift,
    askSwap,
    moveSwap,
    calendarFile,
  },
  { timeoutSeconds: 300 },
);

/** Someone who moves takes their coming weeks along, to where their new planners can read them. */
async function moveWeeks(company, { id, workplaceId }) {
  const since = addDays(dateAt(Date.now(), 'UTC'), -21);
  for (const weeks of [company.collection('rotas'), company.collection('rotaDrafts')]) {
    const ids = await fetchIds(weeks.where('memberId', '==', id).where('week', '>=', since));
    await inBatch((batch) => {
      for (const weekId of ids)
        batch.update(weeks.doc(weekId), { workplaceId: workplaceId ?? MAIN_WORKPLACE });
    });
  }
}

declareArea({
  jobs: { remindOfShift },
  tables: {
    rotas: { fields: ['memberId', 'workplaceId', 'week', 'days'] },
    swaps: { fields: ['askerId', 'takerId', 'approverId', 'status', 'give', 'take', 'history'] },
  },
  onMemberChange: (company, member, { hasChanged }) =>
    hasChanged('workplaceId') && moveWeeks(company, member),
});
