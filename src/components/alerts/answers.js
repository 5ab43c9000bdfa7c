/** In the order of the board: those who need attention come first. */
export const STANDINGS = {
  help: { label: 'Needs help', tone: 'red' },
  silent: { label: 'No answer', tone: 'amber' },
  safe: { label: 'Safe', tone: 'green' },
};

export const standingOf = (alert) => alert.answer ?? 'silent';
