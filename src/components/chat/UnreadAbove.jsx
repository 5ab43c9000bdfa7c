import { mdiArrowUp, mdiCheckAll } from '@mdi/js';
import { READ_AFTER } from '@muster/domain/chat/receipts';
import { t } from '@muster/domain/words';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useHeldFor } from '../../hooks/useHeldFor';
import { selectUnreadIn, skipToLatest } from '../../redux/chat/marker';
import { makeStyles, radius, space } from '../../theme';
import { tellFailure } from '../../utils/feedback';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

/** For a reader who has passed unread messages: the way back to them, and the way to skip them. */
export default function UnreadAbove({ room, onShow }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const hasUnread = useSelector((state) => selectUnreadIn(state, room) > 0);
  if (!useHeldFor(hasUnread, READ_AFTER)) return null;

  return (
    <View style={styles.pill}>
      <Button
        variant="text"
        icon={mdiArrowUp}
        label={t('Go to the first unread')}
        onPress={onShow}
      />
      <IconButton
        icon={mdiCheckAll}
        label={t('Mark as read')}
        onPress={() => dispatch(skipToLatest(room)).catch(tellFailure)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
}));
