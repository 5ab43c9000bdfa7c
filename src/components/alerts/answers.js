import { t } from '@muster/domain/words';

/** In the order of the board: those who need attention come first. */
export const STANDINGS = {
  help: { label: t('Needs help'), tone: 'red' },
  silent: { label: t('No answer'), tone: 'amber' },
  safe: { label: t('Safe'), tone: 'green' },
};

export const standingOf = (alert) => alert.answer ?? 'silent';
