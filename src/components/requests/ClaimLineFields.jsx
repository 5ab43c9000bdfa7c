import { formatMoney } from '@muster/domain/money';
import { EXPENSE_CATEGORIES, isClaimedIn } from '@muster/domain/requests/expenses';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { optionsOf } from '../../utils/options';
import { amountTyped } from '../../services/device/typedNumbers';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ChoiceField from '../common/form/ChoiceField';
import DateField from '../common/form/DateField';
import Field from '../common/form/Field';
import FieldPair from '../common/form/FieldPair';
import TextField from '../common/form/TextField';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { describeLine } from './ClaimLines';

/** `others` are the claimant's other claims. */
export default function ClaimLineFields({ form, path, currency, others }) {
  const line = useWatch({ control: form.control, name: path });
  // It is drawn once more after its line was removed.
  if (!line) return null;
  const { foreign, mileage } = line;
  const amount = amountTyped(line.amount);
  const at = (name) => ({ form, name: `${path}.${name}` });
  const switchForeign = () =>
    form.setValue(`${path}.foreign`, foreign ? null : { amount: '', currency: '' });

  return (
    <>
      {mileage ? (
        <Field label={t('Mileage')} hint={describeLine(line, currency)}>
          <Text>{formatMoney(amount, currency)}</Text>
        </Field>
      ) : (
        <>
          <FieldPair>
            <TextField
              {...at('amount')}
              label={t('Amount in {currency}', { currency })}
              inputMode="decimal"
            />
            <DateField {...at('date')} label={t('Date')} />
          </FieldPair>
          <ChoiceField
            {...at('category')}
            label={t('Category')}
            options={optionsOf(EXPENSE_CATEGORIES)}
          />
        </>
      )}
      {isClaimedIn(others, { ...line, amount }) && (
        <Banner tone="amber" message={t('You seem to have claimed this before.')} />
      )}
      <TextField {...at('note')} label={t('Note')} hint={t('Optional.')} multiline short />
      {Boolean(foreign) && (
        <FieldPair>
          <TextField
            {...at('foreign.amount')}
            label={t('Amount on the receipt')}
            inputMode="decimal"
          />
          <TextField
            {...at('foreign.currency')}
            label={t('Currency')}
            placeholder="EUR"
            autoCapitalize="characters"
          />
        </FieldPair>
      )}
      {!mileage && (
        <Field>
          <Stack row>
            <Button
              variant="text"
              label={
                foreign
                  ? t('It was paid in {currency}', { currency })
                  : t('Paid in another currency?')
              }
              onPress={switchForeign}
            />
          </Stack>
        </Field>
      )}
    </>
  );
}
