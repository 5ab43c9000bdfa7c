import { button, field } from './app.js';

export const composer = (page) => field(page, 'Message');

export const history = (page) => page.getByRole('log', { name: 'Chat history' });

/** A bubble with its status line, by its exact text. */
export const message = (page, text) =>
  page
    .getByRole('article')
    .filter({ has: page.getByTestId('message-body').and(page.getByText(text, { exact: true })) });

/** The texts of the messages that are drawn, from top to bottom. */
export const drawnTexts = (page) =>
  page
    .getByTestId('message-body')
    .evaluateAll((nodes) =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((node) => node.textContent),
    );

/** Opens a bubble's menu with a right-click on its time, and presses each of `labels` in turn. */
export async function chooseFromMenu(bubble, ...labels) {
  await bubble
    .getByText(/\d:\d\d\s[AP]M$/)
    .last()
    .click({ button: 'right' });
  for (const label of labels) await button(bubble.page(), label).last().click();
}

export async function sendText(page, text) {
  await composer(page).fill(text);
  await composer(page).press('Enter');
}
