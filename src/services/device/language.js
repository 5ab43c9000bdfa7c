import { Refusal } from '@muster/domain/refusal';
import { createVoice, followVoice, t } from '@muster/domain/words';
import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { logWarning } from '../../utils/log';
import { deviceShelf } from '../storage/shelf';
import { setPageLanguage } from './page';
import { readData } from './readData';
import { reloadIfRedeployed } from './redeploy';

const CATALOGUES = {
  en: async () => ({}),
  es: () => import('@muster/domain/locales/es.po').then(readData),
  zh: () => import('@muster/domain/locales/zh.po').then(readData),
};

let chosen = null;

/** Null while the app follows the device. */
export const chosenLanguage = () => chosen;

const languageFor = (choice) =>
  [choice, ...getLocales().map(({ languageCode }) => languageCode), 'en'].find(
    (language) => language in CATALOGUES,
  );

/** The region and the clock are the device's, whichever language is chosen. */
export async function loadLanguage() {
  chosen = await deviceShelf.read('language');
  const language = languageFor(chosen);
  const { messages } = await CATALOGUES[language]();
  const voice = createVoice({
    locale: [language, getLocales()[0].regionCode].filter(Boolean).join('-'),
    uses24Hours: getCalendars()[0].uses24hourClock ?? undefined,
    messages,
  });
  followVoice(() => voice);
  setPageLanguage(language);
}

function refuseOffline(error) {
  logWarning(error);
  throw new Refusal(t('That language is not on this device yet. This needs a connection.'));
}

/** Starts the app again in that language. Drafts and the outbox are on disk, and so are kept. */
export async function chooseLanguage(choice) {
  if (choice === chosen) return;
  await CATALOGUES[languageFor(choice)]().catch(reloadIfRedeployed).catch(refuseOffline);
  await deviceShelf.write('language', choice);
  await reloadAppAsync();
}
