import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { discard, resend } from '../../redux/outbox';
import Banner from './Banner';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';

/** For a row's `outbox`: why it was not sent, with Resend and Delete. It shows only after a failure. */
export default function SendFailure({ outbox, onDeleted }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [tryAgain] = useAction(() => dispatch(resend(outbox.id)));
  if (outbox?.status !== 'failed') return null;

  function remove() {
    dispatch(discard(outbox.id));
    onDeleted?.();
  }

  return (
    <View>
      <Banner message={`Failed. ${outbox.reason}`} />
      <View style={styles.buttons}>
        <Button variant="text" tone="slate" label="Delete" onPress={() => setIsConfirming(true)} />
        <Button variant="text" label="Resend" onPress={tryAgain} />
      </View>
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

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', justifyContent: 'flex-end' } });
