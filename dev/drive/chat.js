import { button, field } from './app.js';

export const composer = (page) => field(page, 'Message');

export const history = (page) => page.getByRole('log', { name: 'Chat history' });

export const replies = (page) => page.getByRole('log', { name: 'Replies' });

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

async function sendFrom(input, text) {
  await input.fill(text);
  await input.press('Enter');
}

export const sendText = (page, text) => sendFrom(composer(page), text);

export const sendReply = (page, text) => sendFrom(field(page, 'Reply'), text);
