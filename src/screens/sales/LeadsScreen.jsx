import SalesListScreen from '../../components/sales/SalesListScreen';

export default function LeadsScreen() {
  return <SalesListScreen title="Leads" collection="leads" />;
}
