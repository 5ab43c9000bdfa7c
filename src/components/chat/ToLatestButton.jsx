import { mdiChevronDown } from '@mdi/js';
import { t } from '@muster/domain/words';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectUnreadIn, skipToLatest } from '../../redux/chat/marker';
import { space } from '../../theme';
import { tellFailure } from '../../utils/feedback';
import CountBadge from '../common/CountBadge';
import IconButton from '../common/IconButton';

/** It shows how many are unread, since going to the latest skips them. */
function ToLatestButton({ room, onPress }) {
  const dispatch = useDispatch();
  const count = useSelector((state) => selectUnreadIn(state, room));

  function skip() {
    dispatch(skipToLatest(room)).catch(tellFailure);
    onPress();
  }

  return (
    <View style={styles.corner}>
      <IconButton
        variant="filled"
        icon={mdiChevronDown}
        label={
          count > 0 ? t('Go to the latest, past {count} unread', { count }) : t('Go to the latest')
        }
        onPress={skip}
      />
      <CountBadge count={count} tone="red" style={styles.count} />
    </View>
  );
}

export default memo(ToLatestButton);

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.md, bottom: space.md },
  count: { position: 'absolute', top: -14, alignSelf: 'center', pointerEvents: 'none' },
});
