import { listNames } from '@muster/domain/directory/names';
import { LIMITS } from '@muster/domain/limits';
import { t } from '@muster/domain/words';
import { useMembersById } from '../../hooks/directory/usePeople';
import { useLive } from '../../hooks/useLive';
import { reachQuery } from '../../redux/alerts/queries';
import Banner from '../common/Banner';

/** Names the recipients whom a call or SMS would not give the text. */
export default function ReachWarning({ recipientIds }) {
  const membersById = useMembersById();
  const isSendable = recipientIds.length > 0 && recipientIds.length <= LIMITS.urgentRecipients;
  const { rows } = useLive(reachQuery, isSendable ? { recipientIds } : null);

  function warnOf(isConcerned, describe) {
    const people = rows.filter(isConcerned).map(({ id }) => membersById.get(id));
    const message =
      people.length > 0 ? describe({ names: listNames(people), count: people.length }) : null;
    return <Banner tone="amber" message={message} />;
  }

  return (
    <>
      {warnOf(
        ({ hasPhone }) => !hasPhone,
        (who) => t('{names} will get no call or SMS, having no phone number.', who),
      )}
      {warnOf(
        ({ hasPhone, isTrusted }) => hasPhone && !isTrusted,
        (who) =>
          t(
            '{names} will be told only that something is waiting in Muster. An admin set the number, and they have not confirmed it.',
            who,
          ),
      )}
    </>
  );
}
