import { nameOf, payeeNameOf } from '@muster/domain/directory/names';
import { titleOf } from '@muster/domain/requests/kinds';
import { formatSpan, spanOf } from '@muster/domain/spans';
import { t } from '@muster/domain/words';
import { use } from 'react';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { PaneContext } from '../../hooks/panes';
import { useRouter } from '../../hooks/useRouter';
import { moveRequest } from '../../services/requests/requests';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import PersonRow from '../common/PersonRow';
import RecordPill from '../common/RecordPill';
import RowCorner from '../common/RowCorner';
import { APP_LOOKS } from './appLooks';
import { requestStatus, warningOf } from './requestLook';

/** A correction is decided on its own screen, which shows what it does to the day. */
export const needsALook = (request) => request.kind === 'correction' || warningOf(request) !== null;

/** With a `control`, which holds a ListRow's props, a press does that in place of opening it. */
export default function RequestRow({ request, showsRequester = false, control }) {
  const router = useRouter();
  const { formatRecent } = useDates();
  const me = useMe();
  const isBesideRecord = use(PaneContext) === 'records';
  const [title, dates] = [titleOf(request), formatSpan(spanOf(request))];
  const [approve, isBusy] = useAction(() => moveRequest(request, { status: 'approved' }), {
    success: t('Approved.'),
  });
  const requester = useMember(request.memberId);
  const deputy = useMember(request.fields.deputyId);

  function endingOf() {
    if (!showsRequester || request.status !== 'pending' || request.approverId !== me.id)
      return { trailing: <RecordPill record={request} status={requestStatus(request)} /> };
    if (!isBesideRecord && !needsALook(request))
      return {
        buttons: (
          <Button variant="outlined" label={t('Approve')} isBusy={isBusy} onPress={approve} />
        ),
      };
    return {
      trailing: (
        <RowCorner text={formatRecent(request.createdAt)}>
          <RecordPill status={warningOf(request)} />
        </RowCorner>
      ),
    };
  }
  const row = control ?? {
    ...endingOf(),
    onPress: () => router.open('Request', { requestId: request.id }),
  };

  if (!showsRequester)
    return (
      <ListRow
        {...APP_LOOKS[request.kind]}
        title={title}
        subtitle={dates}
        subtitleLines={2}
        {...row}
      />
    );
  const lines = [title, dates, deputy && t('Deputy: {name}', { name: nameOf(deputy) })];
  return (
    <PersonRow
      memberId={request.memberId}
      title={payeeNameOf(requester)}
      subtitle={lines.filter(Boolean).join('\n')}
      subtitleLines={4}
      {...row}
    />
  );
}
