import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSystemSettings() {
  throw new Refusal(
    t('Click the icon left of the address bar, allow it for this site, and reload.'),
  );
}
