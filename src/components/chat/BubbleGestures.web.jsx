import { mdiDotsHorizontal, mdiForumOutline, mdiReplyOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import IconButton from '../common/IconButton';

function Tools({ onReply, onThread, onMenu }) {
  const isWide = useIsWide();
  return (
    <View style={styles.tools}>
      <IconButton
        icon={mdiDotsHorizontal}
        size={20}
        label={t('Message options')}
        onPress={onMenu}
      />
      {isWide && Boolean(onReply) && (
        <IconButton icon={mdiReplyOutline} size={20} label={t('Reply to this')} onPress={onReply} />
      )}
      {isWide && Boolean(onThread) && (
        <IconButton
          icon={mdiForumOutline}
          size={20}
          label={t('Open its thread')}
          onPress={onThread}
        />
      )}
    </View>
  );
}

/** The row that holds a bubble. Buttons show beside it under the mouse or the keyboard's focus. */
export default function BubbleGestures({ style, children, ...tools }) {
  const [isActive, setIsActive] = useState(false);
  return (
    <View
      // Not on entering, which every row does that scrolls under a resting mouse.
      onPointerMove={({ pointerType }) => setIsActive(pointerType === 'mouse')}
      onPointerLeave={() => setIsActive(false)}
      onFocus={({ target }) => target.matches(':focus-visible') && setIsActive(true)}
      onBlur={({ currentTarget, relatedTarget }) =>
        currentTarget.contains(relatedTarget) || setIsActive(false)
      }
      style={style}
    >
      {children}
      {isActive && Boolean(tools.onMenu) && <Tools {...tools} />}
    </View>
  );
}

// They take no room, so the bubble does not move when they appear.
const styles = StyleSheet.create({
  tools: {
    width: 0,
    height: 0,
    alignSelf: 'center',
    alignItems: 'center',
    flexDirection: 'inherit',
  },
});
