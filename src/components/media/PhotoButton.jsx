import { mdiCamera, mdiDeleteOutline } from '@mdi/js';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { selectScope } from '../../redux/session';
import { radius } from '../../theme';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Touchable from '../common/Touchable';
import AttachSheet from './AttachSheet';

/** Makes an avatar a button that changes its photo. `onChange` gets the new media URL, or null for none. */
export default function PhotoButton({ label, hasPhoto, onChange, children, ...sheet }) {
  const scope = useSelector(selectScope);
  const [isChoosing, setIsChoosing] = useState(false);
  const [change, isBusy] = useAction(async (prepare, [source]) =>
    onChange(await prepare(scope, source)),
  );
  const [remove] = useAction(() => {
    setIsChoosing(false);
    return onChange(null);
  });

  return (
    <>
      <Touchable
        label={label}
        disabled={isBusy}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      >
        {children}
        {isBusy && <ActivityIndicator aria-label={t('Loading')} style={StyleSheet.absoluteFill} />}
        <View style={styles.badge}>
          <IconTile round icon={mdiCamera} size={28} />
        </View>
      </Touchable>
      {isChoosing && (
        <AttachSheet room={1} onPick={change} onClose={() => setIsChoosing(false)} {...sheet}>
          {hasPhoto && (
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
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: radius.round, outlineOffset: 2 },
  badge: { position: 'absolute', right: -2, bottom: -2 },
});
