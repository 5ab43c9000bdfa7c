import { Refusal } from '@muster/domain/refusal';
import { setStringAsync } from 'expo-clipboard';

export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new Refusal('Copying is not allowed here.');
}
