import { withVersion } from '@muster/domain/attendance/hourRules';
import { dateWords } from '@muster/domain/calendar';
import { LIMITS } from '@muster/domain/limits';
import { Refusal } from '@muster/domain/refusal';
import { obstacleToPattern } from '@muster/domain/rota/rows';
import { patternSchema, saveShiftTypesSchema } from '@muster/domain/rota/schemas';
import { inStartOrder, isSameSlot, shiftTypesOf } from '@muster/domain/rota/slots';
import { fold } from '@muster/domain/text';
import { msg, t } from '@muster/domain/words';
import { fetchSchedule } from '../attendance/schedules.js';
import { audit } from '../directory/audit.js';
import { fetchActiveMembers, writeMember } from '../directory/members.js';
import { orgAction } from '../directory/orgAction.js';
import { notify } from '../notifications/notify.js';
import { fetchRow, inTransaction } from '../platform/database.js';
import { checkWorkplaces, fetchPlanned, rotaAction } from './planners.js';
import { planReminder } from './reminders.js';

/** A rota holds copies of its shifts, so this changes nothing that is planned. */
export const saveShiftTypes = orgAction(saveShiftTypesSchema, async (context) => {
  const { input, company, transaction, log } = context;
  const kept = shiftTypesOf(await fetchRow(company, transaction)).filter(
    (type) =>
      type.name !== input.replaces && !input.shiftTypes.some((saved) => isSameSlot(saved, type)),
  );
  const shiftTypes = inStartOrder([...kept, ...input.shiftTypes]);
  if (new Set(shiftTypes.map(({ name }) => fold(name))).size < shiftTypes.length)
    throw new Refusal(t('Another shift has this name.'), { field: 'name' });
  if (shiftTypes.length > LIMITS.shiftTypes)
    throw new Refusal(t('A company can have {most} named shifts.', { most: LIMITS.shiftTypes }));

  transaction.update(company, { shiftTypes });
  const names = input.shiftTypes.map(({ name }) => name);
  log(
    names.length > 0
      ? msg('Saved named shifts: {names}', { names })
      : msg('Deleted the shift {name}', { name: input.replaces }),
  );
});

export const savePattern = rotaAction(patternSchema, async (call) => {
  const { company, caller } = call;
  const { memberId, since, days } = call.input;
  await fetchPlanned(call, [memberId]);
  checkWorkplaces(Object.values(days ?? {}).flat(), call.companyRow);

  await inTransaction(async (transaction) => {
    const [member] = await fetchActiveMembers(company, [memberId], { transaction });
    const schedule = await fetchSchedule(company, member, { startDate: since, endDate: since });
    const obstacle = obstacleToPattern(since, { ...schedule, now: Date.now() });
    if (obstacle) throw new Refusal(obstacle, { field: 'since' });

    const patterns = withVersion({ since, days }, member.patterns);
    writeMember(transaction, company, memberId, { patterns });
    planReminder(transaction, company, memberId);
    const values = { name: member.name, date: dateWords(since) };
    audit(
      transaction,
      company,
      caller,
      msg('Changed the weekly pattern of {name} from {date}', values),
    );
    notify(transaction, {
      companyId: company.id,
      key: `pattern-${memberId}-${JSON.stringify(patterns)}`,
      memberIds: [memberId],
      kind: 'shifts',
      title: msg('Your weekly hours change from {date}', { date: values.date }),
      path: '/shifts',
    });
  });
});
