import { formatSpan } from '@muster/domain/requests/absence';
import { spanOf, titleOf } from '@muster/domain/requests/kinds';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { moveRequest } from '../../services/requests/requests';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import PersonRow from '../common/PersonRow';
import RecordPill from '../common/RecordPill';
import { APP_LOOKS } from '../work/appLooks';
import { requestStatus } from './requestLook';

export default function RequestRow({ request, showsRequester = false }) {
  const router = useRouter();
  const [title, dates] = [titleOf(request), formatSpan(spanOf(request))];
  const [approve, isApproving] = useAction(
    () => moveRequest({ requestId: request.id, status: 'approved' }),
    { success: 'Approved.' },
  );
  const ending =
    showsRequester && request.status === 'pending'
      ? {
          buttons: (
            <Button variant="outlined" label="Approve" isBusy={isApproving} onPress={approve} />
          ),
        }
      : { trailing: <RecordPill record={request} status={requestStatus(request)} /> };
  const row = {
    subtitleLines: 3,
    ...ending,
    onPress: () => router.open('Request', { requestId: request.id }),
  };

  if (showsRequester)
    return <PersonRow memberId={request.memberId} subtitle={`${title}\n${dates}`} {...row} />;
  return <ListRow {...APP_LOOKS[request.kind]} title={title} subtitle={dates} {...row} />;
}
