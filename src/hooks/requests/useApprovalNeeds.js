import { nameOf } from '@muster/domain/directory/names';
import { REQUEST_KINDS, titleOf } from '@muster/domain/requests/kinds';
import { t } from '@muster/domain/words';
import { approvalsQuery } from '../../redux/requests/queries';
import { needFor } from '../../utils/needs';
import { useMembersById } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useRequestForms } from './useRequestForms';

export function useApprovalNeeds() {
  const membersById = useMembersById();
  const requests = useLive(approvalsQuery, { stage: 'waiting' });
  const returned = useLive(approvalsQuery, { stage: 'returned' });
  // So that a form can be filled in offline without ever having been opened.
  useRequestForms();
  const need = needFor(requests, {
    app: 'approvals',
    titleOf: (count) =>
      t('{count, plural, one {# request} other {# requests}} to approve', { count }),
    describe: ({ memberId }) => nameOf(membersById.get(memberId)),
    one: ['Request', 'requestId'],
    many: ['Approvals'],
  });
  const toMend = returned.rows.map((request) => ({
    app: REQUEST_KINDS[request.kind].shortens ?? request.kind,
    count: 1,
    title: t('A request came back for changes'),
    subtitle: titleOf(request),
    route: ['Request', { requestId: request.id }],
  }));
  return { needs: [need, ...toMend], status: requests.status };
}
