import { t } from '@muster/domain/words';
import { APP_LOOKS } from '../../components/sales/appLooks';
import SalesRow from '../../components/sales/SalesRow';
import { useMe } from '../../hooks/directory/usePeople';
import { useOwners } from '../../hooks/sales/useOwners';
import { salesQueries } from '../../redux/sales/queries';
import CustomerFormScreen from './CustomerFormScreen';
import CustomerScreen from './CustomerScreen';
import CustomersScreen from './CustomersScreen';
import LeadFormScreen from './LeadFormScreen';
import LeadScreen from './LeadScreen';
import LeadsScreen from './LeadsScreen';
import OrderFormScreen from './OrderFormScreen';
import OrderScreen from './OrderScreen';
import SalesScreen from './SalesScreen';

const searchedAs = (collection, label) => ({
  label,
  render: (record) => <SalesRow collection={collection} record={record} />,
  useSources() {
    const { found, listed } = salesQueries[collection];
    const { ownerIds } = useOwners().picker.options.at(-1);
    return {
      asked: [{ query: found, ownerIds }],
      kept: [{ query: listed, collection, ownerIds: [useMe().id] }],
    };
  },
});

const unsentAs =
  (collection, formRoute, [asNew, asChanged]) =>
  ({ merge, fields }, id) => ({
    ...APP_LOOKS[collection],
    title: merge ? asChanged : asNew,
    texts: ['name', 'company', 'title', 'amount', 'phone', 'address', 'note'].map(
      (name) => fields[name],
    ),
    form: [formRoute, { id }],
  });

export default {
  order: 70,
  screens: {
    CustomerForm: CustomerFormScreen,
    Customer: CustomerScreen,
    Customers: CustomersScreen,
    LeadForm: LeadFormScreen,
    Lead: LeadScreen,
    Leads: LeadsScreen,
    OrderForm: OrderFormScreen,
    Order: OrderScreen,
    Sales: SalesScreen,
  },
  tiles: [
    {
      id: 'leads',
      name: t('Leads'),
      ...APP_LOOKS.leads,
      route: ['Leads'],
      group: 'selling',
      order: 80,
    },
    {
      id: 'customers',
      name: t('Customers'),
      ...APP_LOOKS.customers,
      route: ['Customers'],
      group: 'selling',
      order: 90,
    },
    {
      id: 'orders',
      name: t('Sales'),
      ...APP_LOOKS.orders,
      route: ['Sales'],
      group: 'selling',
      order: 110,
    },
  ],
  records: {
    leads: searchedAs('leads', t('Leads')),
    customers: searchedAs('customers', t('Customers')),
    orders: searchedAs('orders', t('Orders')),
  },
  unsent: {
    leads: unsentAs('leads', 'LeadForm', [t('New lead'), t('Changed lead')]),
    customers: unsentAs('customers', 'CustomerForm', [t('New customer'), t('Changed customer')]),
    orders: unsentAs('orders', 'OrderForm', [t('New order'), t('Changed order')]),
  },
  noticeKinds: { sales: APP_LOOKS.orders },
};
