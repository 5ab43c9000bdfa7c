import { clockAt, formatTime } from '@muster/domain/calendar';
import { lacksLocation } from '@muster/domain/directory/workplaces';
import { t } from '@muster/domain/words';
import { useMyDay } from './useMyDay';

export function useClockInNeeds() {
  const { account, isLoaded } = useMyDay();
  const { workplace, standing, duty } = account;
  const need = isLoaded &&
    standing === 'missing' &&
    !lacksLocation(workplace) && {
      app: 'checkIn',
      count: 1,
      isOwed: true,
      title: t('You have not clocked in'),
      subtitle: t('You were due at {time}', {
        time: formatTime(clockAt(duty.startAt, workplace.timeZone)),
      }),
      route: ['CheckIn'],
    };
  return { needs: [need] };
}
