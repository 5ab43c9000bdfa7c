import {
  mdiAccountArrowRightOutline,
  mdiAccountOutline,
  mdiBankOutline,
  mdiCalendarMinusOutline,
  mdiCashCheck,
  mdiCheck,
  mdiClose,
  mdiEyeOutline,
  mdiSendOutline,
  mdiStamper,
  mdiUndoVariant,
} from '@mdi/js';
import { listNames, nameOf, payeeNameOf } from '@muster/domain/directory/names';
import { holdsDuty } from '@muster/domain/duties';
import { t } from '@muster/domain/words';
import {
  useActiveMembers,
  useCompany,
  useMe,
  useMembersById,
} from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import { describeStep } from './requestLook';

const EVENTS = {
  created: [mdiSendOutline, 'brand', (names) => t('Sent by {name}', names)],
  resent: [mdiSendOutline, 'brand', (names) => t('Sent again by {name}', names)],
  passed: [mdiAccountArrowRightOutline, 'blue', (names) => t('Passed to {name}', names)],
  passedOn: [
    mdiAccountArrowRightOutline,
    'blue',
    (names) => t('Passed by {name} to {other}', names),
  ],
  approved: [mdiCheck, 'green', (names) => t('Approved by {name}', names)],
  rejected: [mdiClose, 'red', (names) => t('Rejected by {name}', names)],
  returned: [mdiUndoVariant, 'violet', (names) => t('Returned by {name}', names)],
  withdrawn: [mdiUndoVariant, 'slate', (names) => t('Withdrawn by {name}', names)],
  shortened: [mdiCalendarMinusOutline, 'slate', (names) => t('Shortened by {name}', names)],
  cancelled: [mdiClose, 'slate', (names) => t('Cancelled by {name}', names)],
  paid: [mdiCashCheck, 'green', (names) => t('Marked as paid by {name}', names)],
  unpaid: [mdiUndoVariant, 'slate', (names) => t('Marked as not paid by {name}', names)],
};

/** All that has happened to a request, who it waits for, and what is still to come. */
export default function RouteCard({ request }) {
  const { formatMoment } = useDates();
  const me = useMe();
  const { currency } = useCompany();
  const membersById = useMembersById();
  const hasFinance = useActiveMembers().some((member) => holdsDuty(member, 'finance'));
  const { history, steps, status, approverId, isOwnApprover, copiedIds, payment } = request;
  if (!history) return null;

  const named = (id) => (id === request.memberId ? payeeNameOf : nameOf)(membersById.get(id));
  const past = history.map(({ event, memberId, toId, at, comment }) => {
    const [icon, tone, phrase] = EVENTS[event];
    const title = phrase({ name: named(memberId), other: named(toId) });
    return { icon, tone, title, subtitle: [formatMoment(at), comment].filter(Boolean).join('\n') };
  });
  const isOnItsWay = status === 'pending' && !request.outbox;
  const [open, ...later] = isOnItsWay ? steps.filter(({ approvedById }) => !approvedById) : [];
  const rows = [
    ...past,
    open && {
      icon: mdiStamper,
      tone: 'amber',
      title:
        approverId === me.id
          ? t('Waiting for you')
          : t('Waiting for {name}', { name: named(approverId) }),
      subtitle: isOwnApprover ? t('Nobody else could decide it') : describeStep(open, currency),
    },
    ...later.map((step) => ({
      icon: step.who === 'finance' ? mdiBankOutline : mdiAccountOutline,
      title: describeStep(step, currency, named(step.memberId)),
      subtitle: t('Still to come'),
    })),
    isOnItsWay &&
      request.kind === 'expense' &&
      hasFinance && { icon: mdiCashCheck, title: t('Payment'), subtitle: t('Still to come') },
    payment === 'due' &&
      hasFinance && { icon: mdiCashCheck, tone: 'amber', title: t('Waiting to be paid') },
    copiedIds.length > 0 && {
      icon: mdiEyeOutline,
      title: t('Copied to {names}', {
        names: listNames(copiedIds.map((id) => membersById.get(id))),
      }),
    },
  ];

  return (
    <Section title={t('approval|Route')}>
      <Card>
        {rows.filter(Boolean).map((row, index) => (
          <ListRow key={index} tone="slate" subtitleLines={0} {...row} />
        ))}
      </Card>
    </Section>
  );
}
