import { nameOf } from '@muster/domain/directory/names';
import { plural } from '@muster/domain/text';
import { approvalsQuery } from '../../redux/requests/queries';
import { needFor } from '../../utils/needs';
import { useMembersById } from '../directory/usePeople';
import { useLive } from '../useLive';

export function useApprovalNeeds() {
  const membersById = useMembersById();
  const requests = useLive(approvalsQuery, { isDecided: false });
  const need = needFor(requests, {
    app: 'approvals',
    titleOf: (count) => `${plural(count, 'request')} to approve`,
    describe: ({ memberId }) => nameOf(membersById.get(memberId)),
    one: ['Request', 'requestId'],
    many: ['Approvals'],
  });
  return { needs: [need], status: requests.status };
}
