import { t } from '@muster/domain/words';
import { useMe } from '../../hooks/directory/usePeople';
import { joinTeamLink, replaceTeamCode } from '../../services/teams/teams';
import InviteSheet from '../auth/InviteSheet';

export default function TeamInviteSheet({ team, onClose }) {
  const me = useMe();
  return (
    <InviteSheet
      target={team.id}
      name={team.name}
      hint={t('Any colleague with this code can join the team and read its chat.')}
      linkOf={joinTeamLink}
      onReplace={team.ownerIds?.includes(me.id) ? () => replaceTeamCode(team.id) : null}
      onClose={onClose}
    />
  );
}
