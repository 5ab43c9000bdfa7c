import { REQUEST_KINDS } from '@muster/domain/requests/kinds';
import { say } from '@muster/domain/words';
import NotLoaded from '../../components/common/NotLoaded';
import RecordFormScreen from '../../components/common/RecordFormScreen';
import Screen from '../../components/common/Screen';
import Unavailable from '../../components/common/Unavailable';
import OwnRequestForm from '../../components/requests/OwnRequestForm';
import RequestForm from '../../components/requests/RequestForm';
import { useRequestForms } from '../../hooks/requests/useRequestForms';
import { useRecord } from '../../hooks/useRecord';

/** A correction is for a `date`, and days are given back from the request `absenceId`. */
export default function RequestFormScreen({ kind, date, absenceId, formId, requestId }) {
  const absence = useRecord('requests', absenceId);
  const { forms, awaited } = useRequestForms();
  const definition = forms.find(({ id, isOn }) => id === formId && isOn);
  const title = say(definition?.name ?? REQUEST_KINDS[kind].label);
  const hasBasis = kind === 'form' ? definition : !REQUEST_KINDS[kind].shortens || absence.row;

  if (!requestId && !hasBasis) {
    const live = absenceId ? absence : awaited;
    return <Screen title={title}>{live ? <NotLoaded live={live} /> : <Unavailable />}</Screen>;
  }
  return (
    <RecordFormScreen
      title={title}
      collection="requests"
      id={requestId}
      Form={kind === 'form' ? OwnRequestForm : RequestForm}
      kind={kind}
      date={date}
      absence={absence.row}
      definition={definition}
    />
  );
}
