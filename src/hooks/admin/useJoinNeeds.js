import { mdiAccountQuestionOutline } from '@mdi/js';
import { hasDuty } from '@muster/domain/duties';
import { t } from '@muster/domain/words';
import { joinRequestsQuery } from '../../redux/admin/queries';
import { needFor } from '../../utils/needs';
import { useCompany, useMe } from '../directory/usePeople';
import { useLive } from '../useLive';

export function useJoinNeeds() {
  const me = useMe();
  const isAsked = useCompany().requiresApproval && hasDuty(me, 'people');
  const requests = useLive(joinRequestsQuery, isAsked ? {} : null);
  const need = needFor(requests, {
    icon: mdiAccountQuestionOutline,
    tone: 'blue',
    titleOf: (count) =>
      t('{count, plural, one {# person asks} other {# people ask}} to join', { count }),
    describe: ({ name }) => name,
    many: ['Invitations'],
  });
  return { needs: [need] };
}
