import { formatSpan } from '@muster/domain/requests/absence';
import { spanOf, titleOf } from '@muster/domain/requests/kinds';
import { useRouter } from '../../hooks/useRouter';
import ListRow from '../common/ListRow';
import PersonRow from '../common/PersonRow';
import RecordPill from '../common/RecordPill';
import { APP_LOOKS } from '../work/appLooks';
import { requestStatus } from './requestLook';

export default function RequestRow({ request, showsRequester = false }) {
  const router = useRouter();
  const [title, dates] = [titleOf(request), formatSpan(spanOf(request))];
  const row = {
    subtitleLines: 3,
    trailing: <RecordPill record={request} status={requestStatus(request)} />,
    onPress: () => router.open('Request', { requestId: request.id }),
  };

  if (showsRequester)
    return <PersonRow memberId={request.memberId} subtitle={`${title}\n${dates}`} {...row} />;
  return <ListRow {...APP_LOOKS[request.kind]} title={title} subtitle={dates} {...row} />;
}
