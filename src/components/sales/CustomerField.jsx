import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useMe } from '../../hooks/directory/usePeople';
import { useSalesRecords } from '../../hooks/sales/useSalesRecords';
import { useRouter } from '../../hooks/useRouter';
import BlankSlate from '../common/BlankSlate';
import Field from '../common/form/Field';
import PickerButton from '../common/form/PickerButton';
import LiveList from '../common/LiveList';
import SearchBar from '../common/SearchBar';
import Sheet from '../common/Sheet';
import { APP_LOOKS } from './appLooks';
import { SALES_LOOKS } from './salesLook';
import SalesRow from './SalesRow';

/** One of the user's own customers, as `{ id, name }`. */
export default function CustomerField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'customer' });
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const live = useSalesRecords({ collection: 'customers', ownerIds: [useMe().id], search });
  const { placeholder, hint } = SALES_LOOKS.customers;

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
        <Sheet tall title={t('Customer')} onClose={() => setIsOpen(false)}>
          <SearchBar placeholder={placeholder} value={search} onChangeText={setSearch} />
          <LiveList
            live={live}
            empty={
              <BlankSlate
                {...APP_LOOKS.customers}
                title={t('No customer found')}
                message={hint}
                action={{ label: t('New customer'), onPress: addCustomer }}
              />
            }
            renderRow={(customer) => (
              <SalesRow collection="customers" record={customer} onPress={() => choose(customer)} />
            )}
          />
        </Sheet>
      )}
    </Field>
  );
}
