import { t } from '@muster/domain/words';
import { addCompany, storeAll } from '../../dev/data/company.js';
import { COMPUTER } from '../../dev/drive/app.js';
import { inLocale } from '../../functions/platform/languages.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { onlyEnglishWords, wordsIn } from '../support/catalogues.js';
import { checkScreen, expectText, readLabels, SMALL_PHONE } from '../support/screens.js';
import { TOUR_COMPANY, TOUR_PEOPLE, tourRecords } from '../support/tour/records.js';
import { tourStops } from '../support/tour/stops.js';

/** As the browser's Forward button would, which spares a reload for each screen. */
const moveTo = (page, path) =>
  page.evaluate(async (address) => {
    window.history.pushState(null, '', address);
    window.dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, `/${path}`);

async function tour(page, benId, look) {
  for (const stop of tourStops(benId)) {
    await test.step(`/${stop.path}`, async () => {
      await moveTo(page, stop.path);
      await look(stop);
    });
  }
}

async function checkEveryScreen(signedIn, device) {
  const company = await addCompany(TOUR_PEOPLE, TOUR_COMPANY);
  const { ann, ben } = company.people;
  await storeAll(tourRecords(company, company.people));
  const page = await signedIn(ann, device);
  await tour(page, ben.id, async ({ path, full }) => {
    await expectText(page, full);
    await checkScreen(page, path.replaceAll('/', '-') || 'messages');
  });
  return { page, ben };
}

test.slow();

test('screens: each one holds long names on a small, dark phone, and stays up offline', async ({
  signedIn,
}) => {
  const { page, ben } = await checkEveryScreen(signedIn, {
    viewport: SMALL_PHONE,
    colorScheme: 'dark',
  });

  await page.context().setOffline(true);
  await tour(page, ben.id, () => expectText(page, 'You are offline'));
});

test('screens: each one holds long names on a computer', async ({ signedIn }) => {
  await checkEveryScreen(signedIn, { viewport: COMPUTER });
});

test('screens: in a new company, each one says that it is empty or its record is missing', async ({
  signedIn,
}) => {
  const { people } = await addCompany({ ann: { role: 'admin' } });
  const page = await signedIn(people.ann);
  expectRefusals(page, 'admin');
  await tour(page, 'nobody', ({ empty }) => expectText(page, empty));
});

// What the tour's people wrote ends in a long word. Addresses and time zones are the same everywhere.
const NOT_OURS = /[A-Z][\w ]* Wolfe\w+|\S+[@./]\w\S+/g;

for (const locale of ['es-ES', 'zh-CN']) {
  test(`screens: in ${locale} on a small phone, no label is cut or left in English`, async ({
    signedIn,
  }) => {
    const company = await addCompany(TOUR_PEOPLE, TOUR_COMPANY);
    const { ann, ben } = company.people;
    await storeAll(tourRecords(company, company.people));
    const page = await inLocale(locale, () => signedIn(ann, { viewport: SMALL_PHONE, locale }));
    const english = onlyEnglishWords(locale.slice(0, 2));
    const isEnglish = (text) =>
      wordsIn(text.replace(NOT_OURS, '')).some((word) => english.has(word)) ||
      text.includes('[object');
    const loading = page.getByRole('progressbar', { name: inLocale(locale, () => t('Loading')) });

    await tour(page, ben.id, async ({ path }) => {
      await expect(loading).toHaveCount(0);
      const { all, cut } = await page.evaluate(readLabels);
      expect.soft(all.filter(isEnglish), `English in /${path}`).toEqual([]);
      expect.soft(cut, `cut in /${path}`).toEqual([]);
      if (process.env.SCREENSHOTS)
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${path.replaceAll('/', '-')}-${locale}.png`,
        });
    });
  });
}
