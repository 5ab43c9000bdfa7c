import { t } from '@muster/domain/words';
import { ACTIVITY_LOOKS } from '../../components/sales/activityLook';
import { APP_LOOKS } from '../../components/sales/appLooks';
import SalesRow from '../../components/sales/SalesRow';
import { useMe } from '../../hooks/directory/usePeople';
import { useOwners } from '../../hooks/sales/useOwners';
import { useSalesNeeds } from '../../hooks/sales/useSalesNeeds';
import { useVisitStops } from '../../hooks/sales/useVisitStops';
import { salesQueries } from '../../redux/sales/queries';
import CustomerFormScreen from './CustomerFormScreen';
import CustomerScreen from './CustomerScreen';
import CustomersScreen from './CustomersScreen';
import FigureRecordsScreen from './FigureRecordsScreen';
import { ImportCustomersScreen, ImportLeadsScreen } from './ImportScreens';
import LeadFormScreen from './LeadFormScreen';
import LeadScreen from './LeadScreen';
import LeadsScreen from './LeadsScreen';
import OrderFormScreen from './OrderFormScreen';
import OrderScreen from './OrderScreen';
import SalesBinScreen from './SalesBinScreen';
import SalesFiguresScreen from './SalesFiguresScreen';
import SalesScreen from './SalesScreen';
import VisitScreen from './VisitScreen';

const searchedAs = (collection, label) => ({
  label,
  render: (record) => <SalesRow collection={collection} record={record} />,
  useSources() {
    const { found, listed, own } = salesQueries[collection];
    const { ownerIds } = useOwners().picker.options.at(-1);
    const firstPage = { query: listed, collection, ownerIds: [useMe().id] };
    return {
      asked: [{ query: found, ownerIds }],
      kept: [collection === 'orders' ? firstPage : { query: own, collection, isAlwaysLive: true }],
    };
  },
});

const TYPED_FIELDS = [
  'name',
  'company',
  'title',
  'amount',
  'phone',
  'email',
  'address',
  'source',
  'nextStep',
  'lostReason',
  'note',
];

const unsentAs =
  (collection, formRoute, [asNew, asChanged]) =>
  ({ merge, fields }, id) => ({
    ...APP_LOOKS[collection],
    title: merge ? asChanged : asNew,
    texts: [
      ...TYPED_FIELDS.map((name) => fields[name]),
      ...(fields.lines ?? fields.contacts ?? []).map((row) => Object.values(row).join(' ')),
    ],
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
    SalesBin: SalesBinScreen,
    SalesFigures: SalesFiguresScreen,
    FigureRecords: FigureRecordsScreen,
    ImportCustomers: ImportCustomersScreen,
    ImportLeads: ImportLeadsScreen,
    Visit: VisitScreen,
  },
  tiles: [
    {
      id: 'leads',
      name: t('Leads'),
      ...APP_LOOKS.leads,
      route: ['Leads'],
      innerRoutes: ['ImportLeads'],
      group: 'selling',
      order: 80,
    },
    {
      id: 'customers',
      name: t('Customers'),
      ...APP_LOOKS.customers,
      route: ['Customers'],
      innerRoutes: ['ImportCustomers'],
      group: 'selling',
      order: 90,
    },
    {
      id: 'orders',
      name: t('Sales'),
      ...APP_LOOKS.orders,
      route: ['Sales'],
      innerRoutes: ['SalesFigures', 'FigureRecords'],
      group: 'selling',
      order: 110,
    },
  ],
  useNeeds: useSalesNeeds,
  useRouteStops: useVisitStops,
  records: {
    leads: searchedAs('leads', t('Leads')),
    customers: searchedAs('customers', t('Customers')),
    orders: searchedAs('orders', t('Orders')),
  },
  unsent: {
    leads: unsentAs('leads', 'LeadForm', [t('New lead'), t('Changed lead')]),
    customers: unsentAs('customers', 'CustomerForm', [t('New customer'), t('Changed customer')]),
    orders: unsentAs('orders', 'OrderForm', [t('New order'), t('Changed order')]),
    activities({ fields }) {
      const { titleOf, ...look } = ACTIVITY_LOOKS[fields.kind];
      return { ...look, title: titleOf(fields), subject: fields.name, texts: [fields.text] };
    },
  },
  noticeKinds: { sales: APP_LOOKS.orders },
};
