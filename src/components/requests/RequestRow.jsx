import { nameOf } from '@muster/domain/directory/names';
import { formatSpan, spanOf } from '@muster/domain/spans';
import { titleOf } from '@muster/domain/requests/kinds';
import { t } from '@muster/domain/words';
import { useMember } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { moveRequest } from '../../services/requests/requests';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import PersonRow from '../common/PersonRow';
import RecordPill from '../common/RecordPill';
import { APP_LOOKS } from './appLooks';
import { requestStatus } from './requestLook';

export default function RequestRow({ request, showsRequester = false }) {
  const router = useRouter();
  const [title, dates] = [titleOf(request), formatSpan(spanOf(request))];
  const [approve, isApproving] = useAction(
    () => moveRequest({ requestId: request.id, status: 'approved' }),
    { success: t('Approved.') },
  );
  const deputy = useMember(request.fields.deputyId);
  // A correction is decided on its own screen, which shows what it does to the day.
  const ending =
    showsRequester && request.status === 'pending' && request.kind !== 'correction'
      ? {
          buttons: (
            <Button
              variant="outlined"
              label={t('Approve')}
              isBusy={isApproving}
              onPress={approve}
            />
          ),
        }
      : { trailing: <RecordPill record={request} status={requestStatus(request)} /> };
  const row = {
    subtitleLines: 4,
    ...ending,
    onPress: () => router.open('Request', { requestId: request.id }),
  };

  if (showsRequester) {
    const lines = [title, dates, deputy && t('Deputy: {name}', { name: nameOf(deputy) })].filter(
      Boolean,
    );
    return <PersonRow memberId={request.memberId} subtitle={lines.join('\n')} {...row} />;
  }
  return <ListRow {...APP_LOOKS[request.kind]} title={title} subtitle={dates} {...row} />;
}
