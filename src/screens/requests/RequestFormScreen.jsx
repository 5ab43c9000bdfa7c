import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import RecordFormScreen from '../../components/common/RecordFormScreen';
import RequestForm from '../../components/requests/RequestForm';

export default function RequestFormScreen({ kind, date, requestId }) {
  return (
    <RecordFormScreen
      title={REQUEST_KINDS[kind].label}
      collection="requests"
      id={requestId}
      Form={RequestForm}
      kind={kind}
      date={date}
    />
  );
}
