import { t } from '@muster/domain/words';
import { useAnnouncements } from './useAnnouncements';
import { useOwed } from './useOwed';

export function useShiftNotices() {
  const { owedFor } = useOwed([]);
  const rows = useAnnouncements().standing.rows.filter((row) => owedFor(row) === 'confirm');
  return { title: t('To read and confirm'), collection: 'announcements', rows };
}
