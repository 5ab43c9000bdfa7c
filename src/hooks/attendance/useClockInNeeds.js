import { clockAt } from '@muster/domain/calendar';
import { lacksLocation } from '@muster/domain/directory/workplaces';
import { useMyDay } from './useMyDay';

export function useClockInNeeds() {
  const { account, isLoaded } = useMyDay();
  const { workplace, standing, duties } = account;
  const need = isLoaded &&
    standing === 'missing' &&
    !lacksLocation(workplace) && {
      app: 'checkIn',
      count: 1,
      isOwed: true,
      title: 'You have not clocked in',
      subtitle: `You were due at ${clockAt(duties[0].startAt, workplace.timeZone)}`,
      route: ['CheckIn'],
    };
  return { needs: [need] };
}
