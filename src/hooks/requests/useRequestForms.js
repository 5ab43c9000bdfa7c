import { withReadyForms } from '@muster/domain/requests/readyForms';
import { requestFormsQuery } from '../../redux/requests/queries';
import { useCompany } from '../directory/usePeople';
import { useLive } from '../useLive';

/** The company's `forms`, on or off. `awaited` is a `useLive` result until they are known. */
export function useRequestForms() {
  const { hasRequestForms = false } = useCompany();
  const live = useLive(requestFormsQuery, hasRequestForms ? {} : null);
  return {
    forms: withReadyForms(live.rows),
    awaited: hasRequestForms && !live.isLoaded ? live : null,
  };
}
