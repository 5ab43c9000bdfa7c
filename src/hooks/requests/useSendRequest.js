import { summarised } from '@muster/domain/requests/request';
import { requestSubmission } from '../../services/requests/requests';
import { useCompany } from '../directory/usePeople';
import { useRouter } from '../useRouter';
import { useSaveRecord } from '../useSaveRecord';

/** Returns `send(filledIn, known)`, where `known` are fields that the server will add. */
export function useSendRequest(requestId, live) {
  const router = useRouter();
  const company = useCompany();
  const save = useSaveRecord(live);

  return async (filledIn, known) => {
    const whole = { ...filledIn, fields: { ...filledIn.fields, ...known }, status: 'pending' };
    await save(requestSubmission, { requestId, filledIn, content: summarised(whole, company) });
    if (live.row) router.back();
    else router.replace('Request', { requestId });
  };
}
