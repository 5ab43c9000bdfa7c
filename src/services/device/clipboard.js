import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { setStringAsync } from 'expo-clipboard';

export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new Refusal(t('Copying is not allowed here.'));
}
