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
      <Button variant="text" tone="slate" label="Delete" onPress={() => setIsConfirming(true)} />
      {children}
      {item.status === 'failed' && <Button variant="text" label="Resend" onPress={tryAgain} />}
      {isConfirming && (
        <ConfirmSheet
          title="Delete this?"
          message="It was never sent, and this device has the only copy."
          confirmLabel="Delete"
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
