import { mdiCamera, mdiDeleteOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useSend } from '../../hooks/useSend';
import { selectOutbox } from '../../redux/outbox';
import { avatarChange } from '../../services/media/avatar';
import { radius } from '../../theme';
import Avatar from '../common/Avatar';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import SendFailure from '../common/SendFailure';
import Stack from '../common/Stack';
import Touchable from '../common/Touchable';
import AttachSheet from './AttachSheet';

/** The user's own avatar, as a button that changes or removes its photo. */
export default function AvatarPicker() {
  const me = useMe();
  const send = useSend();
  const pending = useSelector((state) =>
    selectOutbox(state).findLast(({ slot }) => slot === 'avatar'),
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const shown = { ...me, ...pending?.fields };

  const [change, isBusy] = useAction(async (prepare, [source]) =>
    send(avatarChange, { avatarUrl: await prepare({ memberId: me.id }, source) }),
  );
  const [remove] = useAction(() => {
    setIsChoosing(false);
    return send(avatarChange, { avatarUrl: null });
  });

  return (
    <Stack gap="sm">
      <Touchable
        label={t('Change your photo')}
        disabled={isBusy}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      >
        <Avatar member={shown} size={80} />
        <View style={styles.badge}>
          <IconTile round icon={mdiCamera} size={28} />
        </View>
      </Touchable>
      <SendFailure outbox={pending} />
      {isChoosing && (
        <AttachSheet
          title={t('Your photo')}
          room={1}
          facing="front"
          onPick={change}
          onClose={() => setIsChoosing(false)}
        >
          {Boolean(shown.avatarUrl) && (
            <ListRow
              icon={mdiDeleteOutline}
              tone="red"
              title={t('Remove photo')}
              trailing={null}
              onPress={remove}
            />
          )}
        </AttachSheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: radius.round, outlineOffset: 2 },
  badge: { position: 'absolute', right: -2, bottom: -2 },
});
