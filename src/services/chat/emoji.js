import { Refusal } from '@muster/domain/refusal';
import { currentLocale, t } from '@muster/domain/words';
import { logWarning } from '../../utils/log';
import { readData } from '../device/readData';
import { reloadIfRedeployed } from '../device/redeploy';

// Each is half a megabyte, and loads when the picker first opens.
const SOURCES = {
  en: () => import('emojibase-data/en/compact.json'),
  es: () => import('emojibase-data/es/compact.json'),
  zh: () => import('emojibase-data/zh/compact.json'),
};

// Bare skin tones and hair.
const COMPONENTS = 2;

// Later ones show as boxes on many phones that are still in use.
const NEWEST_VERSION = 15;

// The data also marks those as emoji that are nothing else, and one emoji must have one spelling.
const plain = (emoji) => emoji.replace(/(\p{Emoji_Presentation})\ufe0f/gu, '$1');

function refuseOffline(error) {
  logWarning(error);
  throw new Refusal(t('The other emoji need a connection the first time.'));
}

/** Resolves to every emoji as `{ group, label, words, shades }`, with a shade for each skin tone it has. */
export async function fetchEmojis() {
  const load = SOURCES[currentLocale().split('-')[0]] ?? SOURCES.en;
  const [{ default: rows }, { default: byVersion }] = await Promise.all([
    load().then(readData),
    import('emojibase-data/versions/emoji.json').then(readData),
  ])
    .catch(reloadIfRedeployed)
    .catch(refuseOffline);
  const tooNew = new Set(
    Object.entries(byVersion).flatMap(([version, codes]) =>
      version > NEWEST_VERSION ? codes : [],
    ),
  );

  return rows
    .filter(({ group = COMPONENTS, hexcode }) => group !== COMPONENTS && !tooNew.has(hexcode))
    .sort((a, b) => a.order - b.order)
    .map(({ group, label, tags = [], unicode, skins = [] }) => ({
      group,
      label,
      words: [label, ...tags].join(' '),
      shades: [unicode, ...(skins.length === 5 ? skins.map((skin) => skin.unicode) : [])].map(
        plain,
      ),
    }));
}
