import { addCompany, storeAll } from '../../dev/data/company.js';
import { COMPUTER } from '../../dev/drive/app.js';
import { expect, expectRefusals, test } from '../support/browser.js';
import { checkScreen, SMALL_PHONE } from '../support/screens.js';
import { TOUR_COMPANY, TOUR_PEOPLE, tourRecords } from '../support/tour/records.js';
import { tourStops } from '../support/tour/stops.js';

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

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
    await expect(shown(page, full)).toBeVisible();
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
  await tour(page, ben.id, () => expect(shown(page, 'You are offline')).toBeVisible());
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
  await tour(page, 'nobody', ({ empty }) => expect(shown(page, empty)).toBeVisible());
});
