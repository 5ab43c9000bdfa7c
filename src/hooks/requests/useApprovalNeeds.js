import { nameOf } from '@muster/domain/directory/names';
import { t } from '@muster/domain/words';
import { approvalsQuery } from '../../redux/requests/queries';
import { needFor } from '../../utils/needs';
import { useMembersById } from '../directory/usePeople';
import { useLive } from '../useLive';

export function useApprovalNeeds() {
  const membersById = useMembersById();
  const requests = useLive(approvalsQuery, { isDecided: false });
  const need = needFor(requests, {
    app: 'approvals',
    titleOf: (count) =>
      t('{count, plural, one {# request} other {# requests}} to approve', { count }),
    describe: ({ memberId }) => nameOf(membersById.get(memberId)),
    one: ['Request', 'requestId'],
    many: ['Approvals'],
  });
  return { needs: [need], status: requests.status };
}
