import { mdiCalendarAlertOutline } from '@mdi/js';
import { formatDateTitle } from '@muster/domain/calendar';
import { isLive } from '@muster/domain/cover/cover';
import { hasRole } from '@muster/domain/roles';
import { formatShift, usesRota } from '@muster/domain/rota/slots';
import { t } from '@muster/domain/words';
import { comingQuery } from '../../redux/cover/queries';
import { needFor } from '../../utils/needs';
import { useCompany, useMe } from '../directory/usePeople';
import { useSubordinates } from '../directory/useSubordinates';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

export function useComing(collection, isWanted = true) {
  const now = useNow();
  const { rows } = useLive(comingQuery, usesRota(useCompany()) && isWanted ? { collection } : null);
  return rows.filter(({ endAt }) => endAt > now);
}

/** The `offers` that the user has yet to answer and, if they `mayLead`, the `covers` that are still sought. */
export function useOpenCover() {
  const [me, team] = [useMe(), useSubordinates()];
  const mayLead = team.length > 0 || hasRole(me, 'admin');
  return {
    mayLead,
    offers: useComing('shiftOffers').filter(({ status }) => status === 'offered'),
    covers: useComing('covers', mayLead).filter(isLive),
  };
}

export function useCoverNeeds() {
  const { offers, covers } = useOpenCover();
  const needOf = (rows, route, tone, titleOf) =>
    needFor(
      { rows, unlisted: 0 },
      {
        app: 'shifts',
        icon: mdiCalendarAlertOutline,
        tone,
        titleOf,
        describe: ({ date, slot }) =>
          rows.length === 1 ? formatShift(date, slot) : formatDateTitle(date, 'MMMd'),
        one: [route, 'coverId'],
        many: ['MyShifts'],
      },
    );
  return {
    needs: [
      needOf(
        offers.map((offer) => ({ ...offer, id: offer.coverId })),
        'Offer',
        'amber',
        (count) => t('{count, plural, one {# shift} other {# shifts}} offered to you', { count }),
      ),
      needOf(covers, 'Cover', 'red', (count) =>
        t('{count, plural, one {# shift} other {# shifts}} without cover', { count }),
      ),
    ],
  };
}
