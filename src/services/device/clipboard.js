import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new Refusal(t('Copying is not allowed here.'));
}

export const readCopiedText = () =>
  getStringAsync().catch((cause) => {
    throw Object.assign(new Refusal(t('Pasting is not allowed here. Allow it, and try again.')), {
      cause,
    });
  });
