import SalesListScreen from '../../components/sales/SalesListScreen';
import SalesOverview from '../../components/sales/SalesOverview';

export default function SalesScreen() {
  return <SalesListScreen title="Sales" collection="orders" Overview={SalesOverview} />;
}
