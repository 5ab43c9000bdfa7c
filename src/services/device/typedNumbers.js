import { amountField } from '@muster/domain/fields';
import { typedAmount, typedNumber } from '@muster/domain/money';
import { deviceRegion } from './region';

// The decimal keypad of a phone has no minus sign.
export const SIGNED_KEYPAD = { keyboardType: 'numbers-and-punctuation' };

const typedBy = (type) => (value) =>
  typeof value === 'number' ? type(value, deviceRegion().numberLocale) : (value ?? '');

/** A stored value as a form holds it: a number as a person would type it here, and '' for none. */
export const asTyped = typedBy(typedNumber);

export const amountAsTyped = typedBy(typedAmount);

/** The amount in a field as it stands, or 0 while it is none. */
export function amountTyped(text) {
  const { value, error } = amountField.validate(text, {
    context: { locale: deviceRegion().numberLocale },
  });
  return (!error && value) || 0;
}
