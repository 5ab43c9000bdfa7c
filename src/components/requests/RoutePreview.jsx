import { listNames, nameOf } from '@muster/domain/directory/names';
import { sumOfAmounts } from '@muster/domain/money';
import { leaveTypeNamed } from '@muster/domain/requests/leaveTypes';
import { totalDays } from '@muster/domain/requests/ledger';
import { candidatesFor, firstChoiceFor, routeFor } from '@muster/domain/requests/routes';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useCompany, useMe, useMembersById } from '../../hooks/directory/usePeople';
import { useDaysTaken } from '../../hooks/requests/useDaysTaken';
import { useDeclared } from '../../hooks/useDeclared';
import { amountTyped } from '../../services/device/typedNumbers';
import Avatar from '../common/Avatar';
import Field from '../common/form/Field';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { describeStep } from './requestLook';

/** Each person once, with the first of their steps. */
function approversOf(steps, requester, membersById) {
  const asked = new Map();
  for (const step of steps) {
    const candidates = candidatesFor(step, requester, membersById);
    const member = firstChoiceFor(step, candidates, [...asked.keys()]) ?? requester;
    if (!asked.has(member.id)) asked.set(member.id, { member, step });
  }
  return [...asked.values()];
}

/** Who the request in a form would go to. `draftOf(values)` gives its `kind`, `fields` and typed `amounts`. */
export default function RoutePreview({ form, draftOf }) {
  const me = useMe();
  const company = useCompany();
  const membersById = useMembersById();
  const [{ useAvailability, withAvailability }] = useDeclared('availability');
  const availabilityOf = useAvailability();
  const absenceOf = (member) => (availabilityOf(member)?.endDate ? availabilityOf(member) : null);
  const { amounts, ...draft } = draftOf(useWatch({ control: form.control }));
  const days = totalDays(useDaysTaken(me, draft.fields) ?? []);

  const request = { ...draft, memberId: me.id, amount: sumOfAmounts(amounts.map(amountTyped)) };
  const { steps, copiedIds } = routeFor(request, days, company);
  const countsAtOnce = leaveTypeNamed(draft.fields.leaveType, company)?.countsAtOnce;
  const approvers = approversOf(countsAtOnce ? steps.slice(0, 1) : steps, me, membersById);
  const copied = listNames(copiedIds.map((id) => membersById.get(id)));
  const hints = [
    countsAtOnce && t('It counts as soon as you send it.'),
    copiedIds.length > 0 && t('Copied to {names}', { names: copied }),
  ];

  return (
    <Field label={t('Goes to')} hint={hints.filter(Boolean).join(' ')}>
      <Stack gap="sm" role="list" aria-label={t('Goes to')}>
        {approvers.map(({ member, step }) => (
          <Stack key={member.id} row role="listitem">
            <Avatar member={member} size={30} />
            <Stack grow gap={null}>
              <Text variant="label">{nameOf(member)}</Text>
              <Text variant="caption" color="muted">
                {member === me
                  ? t('Nobody else could decide it')
                  : withAvailability(describeStep(step, company.currency), absenceOf(member))}
              </Text>
            </Stack>
          </Stack>
        ))}
      </Stack>
    </Field>
  );
}
