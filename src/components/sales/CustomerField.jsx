import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useRouter } from '../../hooks/useRouter';
import Field from '../common/form/Field';
import PickerButton from '../common/form/PickerButton';
import OwnRecordSheet from './OwnRecordSheet';
import { SALES_LOOKS } from './salesLook';

/** One of the user's own customers, as `{ id, name }`. */
export default function CustomerField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'customer' });
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);

  function choose({ id, name }) {
    field.onChange({ id, name });
    setIsOpen(false);
  }

  function addCustomer() {
    setIsOpen(false);
    router.open('CustomerForm');
  }

  return (
    <Field label={t('Customer')} error={fieldState.error}>
      <PickerButton
        label={t('Customer')}
        value={field.value?.name}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OwnRecordSheet
          title={t('Customer')}
          collection="customers"
          empty={{
            title: t('No customer found'),
            message: SALES_LOOKS.customers.hint,
            action: { label: t('New customer'), onPress: addCustomer },
          }}
          onPick={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
