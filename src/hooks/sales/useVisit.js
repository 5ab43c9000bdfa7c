import { partyNameOf } from '@muster/domain/sales/kinds';
import { useStore } from 'react-redux';
import { selectDraft } from '../../redux/drafts';
import { fetchFix, locationPermission } from '../../services/attendance/location';
import { newActivity } from '../../services/sales/activities';
import { tellFailure } from '../../utils/feedback';
import { useDraft } from '../useDraft';
import { useSend } from '../useSend';

const KEY = 'visit';

/** A visit counts without a position, as in a cellar. */
async function findPosition() {
  try {
    if ((await locationPermission.request()).status !== 'granted') return null;
    const { lat, lng, accuracyM } = await fetchFix();
    return { lat, lng, accuracyM };
  } catch (error) {
    tellFailure(error);
    return null;
  }
}

/** The `visit` that is under way. It stays on the device until the user leaves, and its `arrival` is undefined while that is sought. */
export function useVisit() {
  const store = useStore();
  const send = useSend();
  const [visit, setVisit] = useDraft(KEY);

  async function arrive(collection, record) {
    const begun = { collection, recordId: record.id, name: partyNameOf(record), at: Date.now() };
    await setVisit(begun);
    const arrival = await findPosition();
    if (selectDraft(store.getState(), KEY)?.at === begun.at) await setVisit({ ...begun, arrival });
  }

  async function leave(content) {
    const leftAt = Date.now();
    const departure = await findPosition();
    const begun = selectDraft(store.getState(), KEY);
    if (begun) await send(newActivity, { ...begun, ...content, kind: 'visit', leftAt, departure });
  }

  return { visit, arrive, leave, forget: () => setVisit(null) };
}
