import { mdiCheck, mdiClose } from '@mdi/js';
import { say, t } from '@muster/domain/words';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { joinRequestsQuery } from '../../redux/admin/queries';
import { decideJoinRequest } from '../../services/admin/invitations';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import CountBadge from '../common/CountBadge';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Section from '../common/Section';

function JoinRequestRow({ request: { id, name, contacts } }) {
  const [decide, isBusy] = useAction((isApproved) => decideJoinRequest({ uid: id, isApproved }));
  const button = { variant: 'tinted', size: 20, disabled: isBusy };
  return (
    <ListRow
      leading={<Avatar member={{ id, name, active: true }} />}
      title={name}
      subtitle={say(contacts)}
      subtitleLines={0}
      buttons={
        <>
          <IconButton
            {...button}
            color="red"
            icon={mdiClose}
            label={t('Turn {name} down', { name })}
            onPress={() => decide(false)}
          />
          <IconButton
            {...button}
            icon={mdiCheck}
            label={t('verb|Let {name} join', { name })}
            onPress={() => decide(true)}
          />
        </>
      }
    />
  );
}

/** Those who wait longest. More move up as these are decided. */
export default function JoinRequests() {
  const { rows, unlisted } = useLive(joinRequestsQuery);
  if (rows.length === 0) return null;
  return (
    <Section title={t('Asking to join')} trailing={<CountBadge count={rows.length + unlisted} />}>
      <Card>
        {rows.map((request) => (
          <JoinRequestRow key={request.id} request={request} />
        ))}
      </Card>
    </Section>
  );
}
