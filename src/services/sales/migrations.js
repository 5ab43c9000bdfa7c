import { BLANK_RECORDS } from '@muster/domain/sales/kinds';
import { lightFormat } from 'date-fns/lightFormat';

/** A new record that format 1 left unsent gets the fields that it lacks. */
export const unsentSalesMigration = {
  format: 2,
  shelf: 'outbox',
  change(item) {
    const collection = item.path.split('/').at(-2);
    if (item.merge || !Object.hasOwn(BLANK_RECORDS, collection)) return item;
    const dated = collection === 'orders' && { date: lightFormat(item.queuedAt, 'yyyy-MM-dd') };
    return { ...item, fields: { ...BLANK_RECORDS[collection], ...dated, ...item.fields } };
  },
};
