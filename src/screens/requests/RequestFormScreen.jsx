import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { say } from '@muster/domain/words';
import NotLoaded from '../../components/common/NotLoaded';
import RecordFormScreen from '../../components/common/RecordFormScreen';
import Screen from '../../components/common/Screen';
import Unavailable from '../../components/common/Unavailable';
import RequestForm from '../../components/requests/RequestForm';
import { useRecord } from '../../hooks/useRecord';

/** A correction is for a `date`, and days are given back from the request `absenceId`. */
export default function RequestFormScreen({ kind, date, absenceId, requestId }) {
  const absence = useRecord('requests', absenceId);
  const label = say(REQUEST_KINDS[kind].label);
  const lacksAbsence = Boolean(REQUEST_KINDS[kind].shortens) && !requestId && !absence.row;

  if (lacksAbsence) {
    return (
      <Screen title={label}>{absenceId ? <NotLoaded live={absence} /> : <Unavailable />}</Screen>
    );
  }
  return (
    <RecordFormScreen
      title={label}
      collection="requests"
      id={requestId}
      Form={RequestForm}
      kind={kind}
      date={date}
      absence={absence.row}
    />
  );
}
