import { mdiPlus } from '@mdi/js';
import { LIMITS } from '@muster/domain/limits';
import { formatMoney } from '@muster/domain/money';
import { linesTotal } from '@muster/domain/sales/orders';
import { pricedLinesSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { deviceRegion } from '../../services/device/region';
import { SIGNED_KEYPAD } from '../../services/device/typedNumbers';
import Button from '../common/Button';
import Field from '../common/form/Field';
import FieldPair from '../common/form/FieldPair';
import RowsField from '../common/form/RowsField';
import TextField from '../common/form/TextField';
import Text from '../common/Text';

function Total({ typed }) {
  const { value, error } = pricedLinesSchema.validate(typed, {
    context: { locale: deviceRegion().numberLocale },
  });
  return (
    <Field label={t('Amount')}>
      <Text variant="title">
        {error ? '—' : formatMoney(linesTotal(value.lines, value.currency), value.currency)}
      </Text>
    </Field>
  );
}

/** An order is one amount until it gets lines, which then add up to it. */
export default function OrderLinesField({ form }) {
  const [lines, currency] = useWatch({ control: form.control, name: ['lines', 'currency'] });
  const newLine = () => ({
    item: '',
    quantity: '1',
    price: lines.length === 0 ? form.getValues('amount') : '',
  });

  return (
    <>
      <RowsField
        form={form}
        name="lines"
        least={0}
        most={LIMITS.orderLines}
        titleOf={(number) => t('Line {number}', { number })}
        renderAdding={(append) => (
          <Button
            variant="text"
            icon={mdiPlus}
            label={t('Add a line')}
            onPress={() => append(newLine())}
          />
        )}
      >
        {(path) => (
          <>
            <TextField form={form} name={`${path}.item`} label={t('Item')} />
            <FieldPair>
              <TextField
                form={form}
                name={`${path}.quantity`}
                label={t('Quantity')}
                inputMode="decimal"
              />
              <TextField form={form} name={`${path}.price`} label={t('Price')} {...SIGNED_KEYPAD} />
            </FieldPair>
          </>
        )}
      </RowsField>
      <FieldPair>
        {lines.length > 0 ? (
          <Total typed={{ lines, currency }} />
        ) : (
          <TextField form={form} name="amount" label={t('Amount')} inputMode="decimal" />
        )}
        <TextField
          form={form}
          name="currency"
          label={t('Currency')}
          autoCapitalize="characters"
          maxLength={3}
        />
      </FieldPair>
    </>
  );
}
