import {
  mdiCheckboxMultipleMarkedOutline,
  mdiClose,
  mdiCogOutline,
  mdiDownloadOutline,
} from '@mdi/js';
import { hasDuty, qualifies } from '@muster/domain/duties';
import { LIMITS } from '@muster/domain/limits';
import { toggled } from '@muster/domain/lists';
import { hasRole } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import BlankSlate from '../../components/common/BlankSlate';
import { checkRow } from '../../components/common/checkRow';
import Chips from '../../components/common/Chips';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import { APP_LOOKS } from '../../components/requests/appLooks';
import ChosenRequests from '../../components/requests/ChosenRequests';
import RequestRow, { needsALook } from '../../components/requests/RequestRow';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useFirstOpened } from '../../hooks/useFirstOpened';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { approvalsQuery } from '../../redux/requests/queries';

const YOURS = t('Requests that are yours to decide show here.');

const isCopied = ({ id }, { approvalRoutes = {} }) =>
  Object.values(approvalRoutes).some(({ copiedIds }) => copiedIds.includes(id));

const STAGES = [
  {
    value: 'waiting',
    label: t('Waiting'),
    empty: [t('Nothing is waiting'), YOURS],
    mayChoose: (request) => !needsALook(request),
  },
  { value: 'decided', label: t('Decided'), empty: [t('Nothing decided yet'), YOURS] },
  {
    value: 'toPay',
    label: t('To pay'),
    empty: [t('Nothing to pay'), t('Approved claims show here until they are marked as paid.')],
    isFor: (me) => hasDuty(me, 'finance'),
    mayChoose: (claim, me) => claim.memberId !== me.id,
  },
  { value: 'copied', label: t('Copies'), empty: [t('No requests yet')], isFor: isCopied },
  {
    value: 'all',
    label: t('Everyone'),
    empty: [t('No requests yet')],
    isFor: (me) => qualifies(me, ['people', 'finance']),
  },
];

export default function ApprovalsScreen() {
  const router = useRouter();
  const me = useMe();
  const company = useCompany();
  const isAdmin = hasRole(me, 'admin');
  const stages = STAGES.filter(({ isFor }) => isFor?.(me, company) ?? true);
  const [wanted, setWanted] = useState('waiting');
  const [chosenIds, setChosenIds] = useState(null);
  const {
    value: stage,
    empty: [title, message],
    mayChoose,
  } = stages.find(({ value }) => value === wanted) ?? stages[0];

  const duties =
    stage === 'all' && !isAdmin
      ? ['people', 'finance'].filter((duty) => hasDuty(me, duty))
      : undefined;
  const live = useLive(approvalsQuery, { stage, duties });
  useFirstOpened(live, stage, ({ id }) => router.open('Request', { requestId: id }));
  const choosable = live.rows.filter((request) => mayChoose?.(request, me));
  const stopChoosing = () => setChosenIds(null);

  function show(value) {
    stopChoosing();
    setWanted(value);
  }
  function renderRequest(request) {
    const control =
      chosenIds && choosable.includes(request)
        ? {
            ...checkRow(chosenIds.includes(request.id)),
            onPress: () => setChosenIds(toggled(chosenIds, request.id)),
          }
        : null;
    return <RequestRow showsRequester request={request} control={control} />;
  }

  const Stages = stages.length > 4 ? Chips : Segmented;
  const actions = [
    chosenIds && { icon: mdiClose, label: t('Stop selecting'), onPress: stopChoosing },
    !chosenIds &&
      choosable.length > 1 && {
        icon: mdiCheckboxMultipleMarkedOutline,
        label: t('Select several'),
        onPress: () => setChosenIds([]),
      },
    hasDuty(me, 'finance') && {
      icon: mdiDownloadOutline,
      label: t('Export for payroll'),
      onPress: () => router.open('ExportRequests'),
    },
    isAdmin && {
      icon: mdiCogOutline,
      label: t('Routes, forms and leave'),
      onPress: () => router.open('RequestSettings'),
    },
  ];

  return (
    <Screen title={t('Approvals')} actions={actions}>
      <LiveList
        inCard
        live={live}
        rowHeight={78}
        header={<Stages label={t('Show')} options={stages} value={stage} onChange={show} />}
        renderRow={renderRequest}
        empty={<BlankSlate {...APP_LOOKS.approvals} title={title} message={message} />}
      />
      {chosenIds !== null && Boolean(mayChoose) && (
        <ChosenRequests
          stage={stage}
          requests={choosable.filter(({ id }) => chosenIds.includes(id))}
          onChooseAll={() =>
            setChosenIds(choosable.slice(0, LIMITS.decidedAtOnce).map(({ id }) => id))
          }
          onDone={stopChoosing}
        />
      )}
    </Screen>
  );
}
