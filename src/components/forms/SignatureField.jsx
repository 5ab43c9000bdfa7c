import { mdiDraw } from '@mdi/js';
import { SIGNATURE } from '@muster/domain/forms/schemas';
import { LIMITS } from '@muster/domain/limits';
import { t } from '@muster/domain/words';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import Button from '../common/Button';
import Field from '../common/form/Field';
import Input from '../common/Input';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import Signature from './Signature';

const within = (value, most) => Math.round(Math.min(Math.max(value, 0), most));

// In a sheet of its own, where no page scrolls under the finger.
function SigningSheet({ title, onSign, onClose }) {
  const [path, setPath] = useState('');
  const [name, setName] = useState('');
  const scale = useRef(1);

  function draw({ nativeEvent: { locationX, locationY } }, isStart) {
    const x = within(locationX * scale.current, SIGNATURE.width);
    const y = within(locationY * scale.current, SIGNATURE.height);
    const stroke = isStart ? `M${x} ${y}L${x} ${y}` : `L${x} ${y}`;
    setName('');
    setPath((drawn) =>
      drawn.length + stroke.length > SIGNATURE.longestPath ? drawn : drawn + stroke,
    );
  }
  function type(text) {
    setPath('');
    setName(text);
  }

  return (
    <Sheet padded title={title} onClose={onClose}>
      <Signature
        path={path}
        name={name}
        label={t('Sign here')}
        onLayout={({ nativeEvent }) => (scale.current = SIGNATURE.width / nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => draw(event, true)}
        onResponderMove={(event) => draw(event, false)}
      />
      <Input
        label={t('Or type your full name')}
        placeholder={t('Or type your full name')}
        maxLength={LIMITS.nameLength}
        value={name}
        onChangeText={type}
      />
      <Stack row>
        <Button grow variant="outlined" tone="slate" label={t('Clear')} onPress={() => type('')} />
        <Button
          grow
          label={t('Done')}
          disabled={!path && !name.trim()}
          onPress={() => onSign(path ? { path } : { name })}
        />
      </Stack>
    </Sheet>
  );
}

/** Its value is `{ path }`, `{ name }` or ''. */
export default function SignatureField({ form, name, label, hint }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isSigning, setIsSigning] = useState(false);

  function sign(signature) {
    field.onChange(signature);
    setIsSigning(false);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      {Boolean(field.value) && <Signature {...field.value} label={label} />}
      <Stack row>
        {field.value ? (
          <Button variant="text" label={t('Clear')} onPress={() => field.onChange('')} />
        ) : (
          <Button
            variant="outlined"
            icon={mdiDraw}
            label={t('verb|Sign')}
            onPress={() => setIsSigning(true)}
          />
        )}
      </Stack>
      {isSigning && (
        <SigningSheet title={label} onSign={sign} onClose={() => setIsSigning(false)} />
      )}
    </Field>
  );
}
