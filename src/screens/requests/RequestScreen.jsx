import { mdiPencilOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { REQUEST_KINDS, titleOf } from '@muster/domain/requests/kinds';
import { spanOf } from '@muster/domain/spans';
import { say, t } from '@muster/domain/words';
import CorrectionPreview from '../../components/attendance/CorrectionPreview';
import Comments from '../../components/comments/Comments';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import RecordCard from '../../components/common/RecordCard';
import RecordScreen from '../../components/common/RecordScreen';
import Timeline from '../../components/common/Timeline';
import PhotoGrid from '../../components/media/PhotoGrid';
import { requestStatus } from '../../components/requests/requestLook';
import RequestMoves from '../../components/requests/RequestMoves';
import { useSchedule } from '../../hooks/attendance/useSchedule';
import { useMember } from '../../hooks/directory/usePeople';
import { useRecord } from '../../hooks/useRecord';
import { useRouter } from '../../hooks/useRouter';

const PHRASES = {
  created: (name) => t('Sent by {name}', { name }),
  passed: (name) => t('Passed to {name}', { name }),
  approved: (name) => t('Approved by {name}', { name }),
  rejected: (name) => t('Rejected by {name}', { name }),
  withdrawn: (name) => t('Withdrawn by {name}', { name }),
  shortened: (name) => t('Shortened by {name}', { name }),
  cancelled: (name) => t('Cancelled by {name}', { name }),
};

function describeApprover(request, approver) {
  if (!approver) return '';
  return request.isOwnApprover
    ? t('{name}, as nobody else could decide it', { name: nameOf(approver) })
    : nameOf(approver);
}

export default function RequestScreen({ requestId }) {
  const router = useRouter();
  const live = useRecord('requests', requestId);
  const requester = useMember(live.row?.memberId);
  const approver = useMember(live.row?.approverId);
  const deputy = useMember(live.row?.fields.deputyId);
  const { schedule, awaited } = useSchedule(requester, live.row && spanOf(live.row));
  const about = { schedule: awaited ? null : schedule, deputy };
  const kind = REQUEST_KINDS[live.row?.kind];

  return (
    <RecordScreen title={say(kind?.label) ?? t('Request')} live={live} sharedFrom="requests">
      {(request) => (
        <Columns
          second={
            <>
              <Timeline history={request.history} phrases={PHRASES} />
              <Comments parentType="request" live={live} />
            </>
          }
        >
          <RecordCard
            record={request}
            leading={<Avatar member={requester} />}
            title={titleOf(request)}
            subtitle={nameOf(requester)}
            status={requestStatus(request)}
            facts={{
              ...kind.factsOf(request, about),
              [t('Approver')]: describeApprover(request, approver),
            }}
          >
            <PhotoGrid urls={request.imageUrls} />
          </RecordCard>
          {request.outbox?.status === 'failed' && (
            <Button
              icon={mdiPencilOutline}
              label={t('Edit and resend')}
              onPress={() => router.open('RequestForm', { kind: request.kind, requestId })}
            />
          )}
          {!request.outbox && request.kind === 'correction' && (
            <CorrectionPreview requestId={requestId} />
          )}
          {!request.outbox && <RequestMoves request={request} />}
        </Columns>
      )}
    </RecordScreen>
  );
}
