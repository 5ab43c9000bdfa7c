import { formatMinutes } from '../attendance/days.js';
import { formatMoney } from '../money.js';

export const MOST_DRAFTED = 12;

function listed(heading, lines) {
  if (lines.length === 0) return null;
  const shown = lines.length > MOST_DRAFTED ? [...lines.slice(0, MOST_DRAFTED), 'and more'] : lines;
  return [`${heading}:`, ...shown.map((line) => `- ${line}`)].join('\n');
}

/** The text that a report starts from. It is empty for a period in which nothing was recorded. */
export const draftReport = ({ tasks, leads, orders, minutes }) =>
  [
    listed(
      'Finished',
      tasks.map(({ title }) => title),
    ),
    listed(
      'New leads',
      leads.map(({ name, company }) => [name, company].filter(Boolean).join(', ')),
    ),
    listed(
      'Won',
      orders.map(
        ({ customerName, amount, currency }) => `${customerName}, ${formatMoney(amount, currency)}`,
      ),
    ),
    minutes > 0 && `Worked ${formatMinutes(minutes)}.`,
  ]
    .filter(Boolean)
    .join('\n\n');
