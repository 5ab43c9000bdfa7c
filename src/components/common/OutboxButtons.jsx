import { t } from '@muster/domain/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { discard, resend } from '../../redux/outbox';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';

/** Delete and, after a failure, Resend for an outbox item. `children` are further buttons. */
export default function OutboxButtons({ item, onDeleted, children }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [tryAgain] = useAction(() => dispatch(resend(item.id)));

  function remove() {
    dispatch(discard(item.id));
    onDeleted?.();
  }

  return (
    <View style={styles.buttons}>
      <Button
        variant="text"
        tone="slate"
        label={t('Delete')}
        onPress={() => setIsConfirming(true)}
      />
      {children}
      {item.status === 'failed' && <Button variant="text" label={t('Resend')} onPress={tryAgain} />}
      {isConfirming && (
        <ConfirmSheet
          title={t('Delete this?')}
          message={t('It was never sent, and this device has the only copy.')}
          confirmLabel={t('Delete')}
          onConfirm={remove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
