import SalesListScreen from '../../components/sales/SalesListScreen';

export default function CustomersScreen() {
  return <SalesListScreen title="Customers" collection="customers" />;
}
