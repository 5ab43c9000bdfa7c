import { SIGN_IN_CODE } from '@muster/domain/auth/signInCode';
import { t } from '@muster/domain/words';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { OtpInput } from 'react-native-otp-entry';
import { useCountdown } from '../../hooks/auth/useCountdown';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestCode } from '../../services/auth/account';
import { makeStyles, radius, space, typography, useTheme } from '../../theme';
import Button from '../common/Button';
import Field from '../common/form/Field';
import Form from '../common/form/Form';

const LABEL = t('{digits}-digit code', { digits: SIGN_IN_CODE.digits });

/** Takes the code that was sent to `contact`, and hands `{ contact, code }` to `onSubmit`. */
export default function CodeForm({ contact, submitLabel, onSubmit }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const boxes = useRef(null);
  const form = useSchemaForm({ defaults: { contact, code: '' }, onSubmit });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const [secondsLeft, restartCountdown] = useCountdown(SIGN_IN_CODE.resendAfter);

  const [resend, isResending] = useAction(
    async () => {
      await requestCode({ contact });
      restartCountdown();
      form.reset();
      boxes.current.clear();
      boxes.current.focus();
    },
    { success: t('A new code is on its way.') },
  );

  // A paste may hold spaces or words, and typing on after a full code starts a new one.
  function onChangeText(text) {
    const digits = text.replace(/\D/g, '');
    const isPastEnd = digits.length > SIGN_IN_CODE.digits && digits.startsWith(field.value);
    boxes.current.setValue(isPastEnd ? digits.slice(field.value.length) : digits);
  }

  return (
    <>
      <Form form={form} submitLabel={submitLabel}>
        <Field label={LABEL} error={fieldState.error}>
          <OtpInput
            ref={boxes}
            numberOfDigits={SIGN_IN_CODE.digits}
            focusColor={colors.primary}
            hideStick
            onTextChange={field.onChange}
            onFilled={form.submit}
            textInputProps={{ 'aria-label': LABEL, maxLength: undefined, onChangeText }}
            theme={{
              containerStyle: styles.boxes,
              pinCodeContainerStyle: styles.box,
              focusedPinCodeContainerStyle: styles.focused,
              pinCodeTextStyle: styles.digit,
            }}
          />
        </Field>
      </Form>
      <Button
        variant="text"
        label={
          secondsLeft > 0 ? t('Resend code in {secondsLeft} s', { secondsLeft }) : t('Resend code')
        }
        disabled={secondsLeft > 0}
        isBusy={isResending}
        onPress={resend}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  boxes: { gap: space.sm },
  box: { flex: 1, height: 52, borderRadius: radius.field, borderColor: colors.border },
  focused: { borderWidth: 2 },
  digit: { ...typography.title, color: colors.text },
}));
