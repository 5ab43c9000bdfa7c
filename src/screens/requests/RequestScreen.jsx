import { mdiPencilOutline } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { REQUEST_KINDS, titleOf } from '@muster/domain/requests/kinds';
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
import { useCompany, useMember } from '../../hooks/directory/usePeople';
import { useRecord } from '../../hooks/useRecord';
import { useRouter } from '../../hooks/useRouter';

const PHRASES = {
  created: 'Sent by',
  passed: 'Passed to',
  approved: 'Approved by',
  rejected: 'Rejected by',
  withdrawn: 'Withdrawn by',
  shortened: 'Shortened by',
  cancelled: 'Cancelled by',
};

function describeApprover(request, approver) {
  if (!approver) return '';
  return request.isOwnApprover
    ? `${nameOf(approver)}, as nobody else could decide it`
    : nameOf(approver);
}

export default function RequestScreen({ requestId }) {
  const router = useRouter();
  const live = useRecord('requests', requestId);
  const requester = useMember(live.row?.memberId);
  const approver = useMember(live.row?.approverId);
  const deputy = useMember(live.row?.fields.deputyId);
  const about = { member: requester, deputy, company: useCompany() };
  const kind = REQUEST_KINDS[live.row?.kind];

  return (
    <RecordScreen title={kind?.label ?? 'Request'} live={live}>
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
              Approver: describeApprover(request, approver),
            }}
          >
            <PhotoGrid urls={request.imageUrls} />
          </RecordCard>
          {request.outbox?.status === 'failed' && (
            <Button
              icon={mdiPencilOutline}
              label="Edit and resend"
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
