import { t } from '@muster/domain/words';
import { useMe } from '../../hooks/directory/usePeople';
import { useSalesRecords } from '../../hooks/sales/useSalesRecords';
import Banner from '../common/Banner';

/** Warns if another of the user's leads or customers has this number. A lead shares its customer's `id`. */
export default function KnownPhoneWarning({ id, phone }) {
  const mine = { ownerIds: [useMe().id], search: phone };
  const isOther = (record) => record.phone === phone && record.id !== id;
  const customer = useSalesRecords({ ...mine, collection: 'customers' }).rows.find(isOther);
  const lead = useSalesRecords({ ...mine, collection: 'leads' }).rows.find(isOther);
  if (!customer && !lead) return null;

  return (
    <Banner
      tone="amber"
      message={
        customer
          ? t('Your customer {name} already has this number.', { name: customer.name })
          : t('Your lead {name} already has this number.', { name: lead.name })
      }
    />
  );
}
