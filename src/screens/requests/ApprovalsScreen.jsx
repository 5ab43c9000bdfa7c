import { mdiDownloadOutline } from '@mdi/js';
import { hasDuty } from '@muster/domain/duties';
import { kindsOpenTo } from '@muster/domain/requests/kinds';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Segmented from '../../components/common/Segmented';
import RequestRow from '../../components/requests/RequestRow';
import { APP_LOOKS } from '../../components/requests/appLooks';
import { useMe } from '../../hooks/directory/usePeople';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { allRequestsQuery, approvalsQuery } from '../../redux/requests/queries';
import { optionsOf } from '../../utils/options';

const STAGES = {
  waiting: { label: t('Waiting'), emptyTitle: t('Nothing is waiting') },
  decided: { label: t('Decided'), emptyTitle: t('Nothing decided yet') },
  all: { label: t('Everyone'), emptyTitle: t('No requests yet') },
};

const renderRequest = (request) => <RequestRow request={request} showsRequester />;

export default function ApprovalsScreen() {
  const router = useRouter();
  const me = useMe();
  const kinds = kindsOpenTo(me);
  const stages = optionsOf(STAGES).filter(({ value }) => value !== 'all' || kinds.length > 0);
  const [chosen, setChosen] = useState('waiting');
  const stage = stages.some(({ value }) => value === chosen) ? chosen : 'waiting';
  const [query, params] =
    stage === 'all'
      ? [allRequestsQuery, { kinds }]
      : [approvalsQuery, { isDecided: stage === 'decided' }];
  const live = useLive(query, params);
  const payroll = {
    icon: mdiDownloadOutline,
    label: t('Export for payroll'),
    onPress: () => router.open('ExportRequests'),
  };

  return (
    <Screen title={t('Approvals')} actions={[hasDuty(me, 'finance') && payroll]}>
      <LiveList
        inCard
        live={live}
        rowHeight={78}
        header={<Segmented options={stages} value={stage} onChange={setChosen} />}
        renderRow={renderRequest}
        empty={
          <BlankSlate
            {...APP_LOOKS.approvals}
            title={STAGES[stage].emptyTitle}
            message={stage !== 'all' && t('Requests that are yours to decide show here.')}
          />
        }
      />
    </Screen>
  );
}
