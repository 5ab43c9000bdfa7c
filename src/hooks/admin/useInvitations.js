import { invitationStatus } from '@muster/domain/auth/invitations';
import { indexById } from '@muster/domain/lists';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { useMemo, useState } from 'react';
import { invitationsQuery } from '../../redux/admin/queries';
import { sendInvitations } from '../../services/admin/invitations';
import { tellDone } from '../../utils/feedback';
import { useActiveMembers } from '../directory/usePeople';
import { useAction } from '../useAction';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

/** A `useLive` result whose rows are those who have not signed in, each with their `invitation` and `status`. */
export function useInvitations() {
  const live = useLive(invitationsQuery);
  const members = useActiveMembers();
  const now = useNow();

  return useMemo(() => {
    const byId = indexById(live.rows);
    const absent = live.isLoaded ? members.filter(({ userId }) => !userId) : [];
    const rows = absent.map((member) => {
      const invitation = byId.get(member.id);
      return { ...member, invitation, status: invitationStatus(member, invitation, now) };
    });
    const having = (...statuses) => rows.filter(({ status }) => statuses.includes(status));
    return { ...live, rows, having };
  }, [live, members, now]);
}

/** `{ send(members), isSending, share }`. It says how many went, or why none did. */
export function useSendInvitations() {
  const [share, setShare] = useState(0);
  const [send, isSending] = useAction(async (members) => {
    const { sent, problems } = await sendInvitations(
      members.map(({ id }) => id),
      setShare,
    );
    const count = problems.length;
    if (count === 0)
      return tellDone(
        t('{sent, plural, one {# invitation} other {# invitations}} sent.', { sent }),
      );
    throw new Refusal(
      t('{sent, number} sent, {count, number} not. {problem}', {
        sent,
        count,
        problem: problems[0],
      }),
    );
  });
  return { send, isSending, share };
}
