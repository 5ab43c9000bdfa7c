import { mdiDownloadOutline } from '@mdi/js';
import { hasRole } from '@muster/domain/roles';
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
import { approvalsQuery } from '../../redux/requests/queries';

const STAGES = [
  { value: false, label: t('Waiting') },
  { value: true, label: t('Decided') },
];

const renderRequest = (request) => <RequestRow request={request} showsRequester />;

export default function ApprovalsScreen() {
  const router = useRouter();
  const isAdmin = hasRole(useMe(), 'admin');
  const [isDecided, setIsDecided] = useState(false);
  const live = useLive(approvalsQuery, { isDecided });
  const payroll = {
    icon: mdiDownloadOutline,
    label: t('Export for payroll'),
    onPress: () => router.open('ExportRequests'),
  };

  return (
    <Screen title={t('Approvals')} actions={[isAdmin && payroll]}>
      <LiveList
        inCard
        live={live}
        rowHeight={78}
        header={<Segmented options={STAGES} value={isDecided} onChange={setIsDecided} />}
        renderRow={renderRequest}
        empty={
          <BlankSlate
            {...APP_LOOKS.approvals}
            title={isDecided ? t('Nothing decided yet') : t('Nothing is waiting')}
            message={t('Requests that are yours to decide show here.')}
          />
        }
      />
    </Screen>
  );
}
