import { DISTANCE_UNITS, expenseRulesOf } from '@muster/domain/requests/expenses';
import { saveExpenseRulesSchema } from '@muster/domain/requests/settingSchemas';
import { t } from '@muster/domain/words';
import ChoiceField from '../../components/common/form/ChoiceField';
import Form from '../../components/common/form/Form';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import { useCompany } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveExpenseRules } from '../../services/requests/settings';
import { optionsOf } from '../../utils/options';
import { asTyped } from '../../services/device/typedNumbers';

export default function ExpenseRulesScreen() {
  const router = useRouter();
  const company = useCompany();
  const { currency } = company;
  const { receiptAbove, mileageRate, distanceUnit } = expenseRulesOf(company);
  const form = useSchemaForm({
    schema: saveExpenseRulesSchema,
    stored: {
      receiptAbove: asTyped(receiptAbove),
      mileageRate: asTyped(mileageRate),
      distanceUnit,
    },
    draftKey: 'expense-rules',
    onSubmit: (values) => saveExpenseRules(values).then(router.back),
  });

  return (
    <Screen title={t('Receipts and mileage')}>
      <Page>
        <Form form={form} submitLabel={t('Save')}>
          <TextField
            form={form}
            name="receiptAbove"
            label={t('Receipt required above, in {currency}', { currency })}
            hint={t('Enter 0 for always, or nothing for never.')}
            inputMode="decimal"
          />
          <TextField
            form={form}
            name="mileageRate"
            label={t('Mileage rate in {currency}', { currency })}
            hint={t('With a rate, people can claim for a route that they recorded in Check-in.')}
            inputMode="decimal"
          />
          <ChoiceField
            form={form}
            name="distanceUnit"
            label={t('For each')}
            options={optionsOf(DISTANCE_UNITS)}
          />
        </Form>
      </Page>
    </Screen>
  );
}
