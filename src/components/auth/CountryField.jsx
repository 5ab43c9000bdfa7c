import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useFetched } from '../../hooks/useFetched';
import { fetchCountries } from '../../services/auth/membership';
import SelectField from '../common/form/SelectField';

/** The country in which a number without its `+` code is read. It starts as the device's. */
export default function CountryField({ form }) {
  const country = useWatch({ control: form.control, name: 'country' });
  const { value: countries = [{ value: country, label: country ?? '' }] } =
    useFetched(fetchCountries);
  return (
    <SelectField
      form={form}
      name="country"
      label={t('The number’s country')}
      hint={t('Or start the number with + and its country code.')}
      options={countries}
    />
  );
}
