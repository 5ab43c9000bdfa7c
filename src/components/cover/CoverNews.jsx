import { mdiCheckCircleOutline, mdiPhoneOutline } from '@mdi/js';
import { dateWords } from '@muster/domain/calendar';
import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { useComing, useOpenCover } from '../../hooks/cover/useComing';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { dialNumber } from '../../services/device/dial';
import { isStored } from '../../services/outbox/pendingRows';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import SendFailure from '../common/SendFailure';
import StatusPill from '../common/StatusPill';
import { shiftRow } from '../rota/shiftLook';
import { coverPill } from './coverLook';

function SickCallState({ sickCall }) {
  const { managerId } = useMe();
  const { date, leadId = managerId, leaveProblem, outbox } = sickCall;
  const lead = useMember(leadId);
  const name = nameOf(lead);
  const [call] = useAction(() => dialNumber(lead.phone));

  return isStored(sickCall) ? (
    <>
      <Banner
        tone="green"
        icon={mdiCheckCircleOutline}
        message={t('{name} has been told that you cannot come on {date}.', {
          name,
          date: dateWords(date, 'MMMEd'),
        })}
      />
      <Banner
        tone="amber"
        message={leaveProblem && t('No sick leave was booked. {reason}', { reason: leaveProblem })}
      />
    </>
  ) : (
    <>
      <Banner
        message={t('Nobody has been told yet. Your sick call is still on this device.')}
        action={
          lead?.phone && { icon: mdiPhoneOutline, label: t('Call {name}', { name }), onPress: call }
        }
      />
      <SendFailure outbox={outbox} />
    </>
  );
}

/** On top of My shifts: the user's sick calls, what is offered to them, and what they lead. */
export default function CoverNews({ company }) {
  const router = useRouter();
  const sickCalls = useComing('sickCalls').filter(
    ({ isCancelled, outbox }) => outbox || !isCancelled,
  );
  const { offers, covers } = useOpenCover();
  const rowOf = (shift, pill, route, coverId) => (
    <ListRow
      key={shift.id}
      {...shiftRow(shift, company)}
      trailing={<StatusPill {...pill} />}
      onPress={() => router.open(route, { coverId })}
    />
  );

  return (
    <>
      {sickCalls.map((sickCall) => (
        <SickCallState key={sickCall.id} sickCall={sickCall} />
      ))}
      {offers.length + covers.length > 0 && (
        <Section title={t('Cover needed')}>
          <Card>
            {offers.map((offer) =>
              rowOf(offer, { label: t('Offered to you'), tone: 'amber' }, 'Offer', offer.coverId),
            )}
            {covers.map((cover) => rowOf(cover, coverPill(cover), 'Cover', cover.id))}
          </Card>
        </Section>
      )}
    </>
  );
}
