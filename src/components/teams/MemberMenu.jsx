import {
  mdiAccountArrowRightOutline,
  mdiAccountRemoveOutline,
  mdiShieldAccountOutline,
  mdiShieldOffOutline,
} from '@mdi/js';
import { isManaged } from '@muster/domain/chat/rights';
import { t } from '@muster/domain/words';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { handGroupOn, removeFromGroup, setGroupOwner } from '../../services/teams/teams';
import ActionSheet from '../common/ActionSheet';

/** What an owner can do to a member. `onAsk` gets the props of a ConfirmSheet. */
export default function MemberMenu({ group, member: { id: memberId, name }, onAsk, onClose }) {
  const me = useMe();
  const ids = { conversationId: group.id, memberId };
  const isOwner = group.ownerIds.includes(memberId);
  const [toggleOwner] = useAction(() => setGroupOwner({ ...ids, isOwner: !isOwner }));

  const handingOn = {
    title: t('Hand this chat on to {name}?', { name }),
    message: t('They become an owner, and you stay as a member.'),
    confirmLabel: t('Hand it on'),
    tone: 'brand',
    onConfirm: () => handGroupOn(ids),
  };
  const removal = {
    title: t('Remove {name}?', { name }),
    message:
      group.type === 'team'
        ? t('They will no longer see this chat, and the team gets a new invite code.')
        : t('They will no longer see this chat.'),
    confirmLabel: t('Remove'),
    onConfirm: () => removeFromGroup(ids),
  };

  const isOther = memberId !== me.id;
  const actions = [
    {
      icon: isOwner ? mdiShieldOffOutline : mdiShieldAccountOutline,
      label: isOwner ? t('No longer an owner') : t('Make an owner'),
      onPress: toggleOwner,
    },
    isOther &&
      group.ownerIds.includes(me.id) && {
        icon: mdiAccountArrowRightOutline,
        label: t('Hand the chat on'),
        onPress: () => onAsk(handingOn),
      },
    isOther &&
      !isManaged(group) && {
        icon: mdiAccountRemoveOutline,
        tone: 'red',
        label: t('Remove from the chat'),
        onPress: () => onAsk(removal),
      },
  ];
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
