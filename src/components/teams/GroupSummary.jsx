import {
  mdiAccountPlusOutline,
  mdiBullhornOutline,
  mdiExitRun,
  mdiLockOutline,
  mdiQrcode,
  mdiSitemapOutline,
} from '@mdi/js';
import { chatNameOf } from '@muster/domain/chat/conversation';
import { isManaged, isOwnerOf, mayChange } from '@muster/domain/chat/rights';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { leaveGroup, setGroupRights } from '../../services/teams/teams';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ConfirmRow from '../common/ConfirmRow';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import Stack from '../common/Stack';
import SwitchRow from '../common/SwitchRow';
import AddPeopleSheet from './AddPeopleSheet';
import GroupCard from './GroupCard';
import TeamInviteSheet from './TeamInviteSheet';

function Rights({ group }) {
  const [change, isBusy] = useAction((right) =>
    setGroupRights({ conversationId: group.id, ...right }),
  );
  const switching = (name) => ({
    value: group[name],
    disabled: isBusy,
    onChange: (isOn) => change({ [name]: isOn }),
  });
  return (
    <Card>
      <SwitchRow
        icon={mdiBullhornOutline}
        tone="amber"
        title={t('Only owners post')}
        subtitle={t('Others can react and vote')}
        {...switching('onlyOwnersPost')}
      />
      <SwitchRow
        icon={mdiLockOutline}
        tone="violet"
        title={t('Only owners change')}
        subtitle={t('Name, photo, pins and adding people')}
        {...switching('onlyOwnersChange')}
      />
    </Card>
  );
}

function Membership({ group, mayAdd }) {
  const router = useRouter();
  const [sheet, setSheet] = useState(null);
  const onClose = () => setSheet(null);
  const isTeam = group.type === 'team';

  async function leave() {
    await leaveGroup({ conversationId: group.id });
    router.openTab('Messages');
  }

  return (
    <>
      <Card>
        {mayAdd && (
          <ListRow
            icon={mdiAccountPlusOutline}
            title={t('Add people')}
            onPress={() => setSheet('add')}
          />
        )}
        {isTeam && mayAdd && (
          <ListRow
            icon={mdiQrcode}
            tone="indigo"
            title={t('Invite code')}
            onPress={() => setSheet('invite')}
          />
        )}
        <ConfirmRow
          icon={mdiExitRun}
          title={isTeam ? t('Leave team') : t('Leave group')}
          question={t('Leave {name}?', { name: chatNameOf(group) })}
          message={t('You will no longer see its messages, unless you are added again.')}
          onConfirm={leave}
        />
      </Card>
      {sheet === 'add' && <AddPeopleSheet group={group} onClose={onClose} />}
      {sheet === 'invite' && <TeamInviteSheet team={group} onClose={onClose} />}
    </>
  );
}

/** What a group is, and what the user can do to it. */
export default function GroupSummary({ group }) {
  const me = useMe();
  return (
    <Stack gap="lg">
      <GroupCard group={group} isEditable={mayChange(group, me)} />
      {isOwnerOf(group, me) && !group.isClosed && <Rights group={group} />}
      {isManaged(group) && !group.isClosed ? (
        <Banner
          tone="blue"
          icon={mdiSitemapOutline}
          message={t('This chat’s members follow the directory.')}
        />
      ) : (
        <Membership group={group} mayAdd={mayChange(group, me)} />
      )}
      <Section title={t('Members')} />
    </Stack>
  );
}
