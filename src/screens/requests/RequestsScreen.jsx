import { mdiPlus } from '@mdi/js';
import { t } from '@muster/domain/words';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import FormChoices from '../../components/requests/FormChoices';
import LeaveOverview from '../../components/requests/LeaveOverview';
import { REQUEST_FORMS } from '../../components/requests/requestForms';
import RequestRow from '../../components/requests/RequestRow';
import { APP_LOOKS } from '../../components/requests/appLooks';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { myRequestsQuery } from '../../redux/requests/queries';

const HEADERS = { leave: <LeaveOverview />, form: <FormChoices /> };

const renderRequest = (request) => <RequestRow request={request} />;

export default function RequestsScreen({ kind }) {
  const router = useRouter();
  const live = useLive(myRequestsQuery, { kind });
  const { listTitle, invitation } = REQUEST_FORMS[kind];
  const create = invitation && {
    icon: mdiPlus,
    label: t('New request'),
    onPress: () => router.open('RequestForm', { kind }),
  };

  return (
    <Screen title={listTitle} mainAction={create}>
      <LiveList
        inCard
        live={live}
        header={HEADERS[kind]}
        renderRow={renderRequest}
        empty={
          <BlankSlate
            {...APP_LOOKS[kind]}
            title={t('No requests yet')}
            message={t('Your requests and their answers show here.')}
            action={create && { ...create, label: invitation }}
          />
        }
      />
    </Screen>
  );
}
