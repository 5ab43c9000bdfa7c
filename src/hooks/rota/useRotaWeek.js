import { absencesIn } from '@muster/domain/attendance/availability';
import { rotaOf } from '@muster/domain/attendance/schedule';
import { addDays, weeksBetween } from '@muster/domain/calendar';
import { groupBy } from '@muster/domain/groupBy';
import { describeWeek } from '@muster/domain/rota/week';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { awayDaysQuery } from '../../redux/attendance/queries';
import { draftWeeksQuery, publishedWeeksQuery } from '../../redux/rota/queries';
import { useCompany } from '../directory/usePeople';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

const byMember = (weeks) => groupBy(weeks, ({ memberId }) => memberId);

/** A line is worked out and drawn again only when something of its own has changed. */
function lineMaker(week, company, awayDays, now) {
  const known = new Map();
  return function lineOf(member, published = [], drafts = [], edits = []) {
    const sources = [member, ...published, ...drafts, ...edits];
    if (!shallowEqual(known.get(member.id)?.sources, sources)) {
      const line = describeWeek(week, {
        member,
        company,
        rota: rotaOf(published),
        draft: Object.assign(rotaOf(drafts), ...edits),
        absences: absencesIn(awayDays, member.id),
        now,
      });
      known.set(member.id, { sources, line });
    }
    return known.get(member.id).line;
  };
}

/**
 * The `lines` of a place's week, as `describeWeek` gives them, with the edits that are still `unsent`. The
 * weeks on either side are loaded too, to copy from and to warn by. `awaited` is a `useLive` result until
 * all is there.
 */
export function useRotaWeek(place, week) {
  const [company, now] = [useCompany(), useNow()];
  const dateAfter = addDays(week.at(-1), 1);
  const params = {
    weeks: weeksBetween(addDays(week[0], -7), dateAfter),
    ...(place.isWhole
      ? { workplaceId: place.id, rowIds: null }
      : { rowIds: place.members.map(({ id }) => id) }),
  };
  const published = useLive(publishedWeeksQuery, params);
  const drafts = useLive(draftWeeksQuery, place.mayEdit ? params : null);
  const away = useLive(awayDaysQuery, { dates: [addDays(week[0], -1), dateAfter] });
  const awaited = [published, away, ...(place.mayEdit ? [drafts] : [])].find(
    ({ isLoaded }) => !isLoaded,
  );
  const isLoaded = !awaited;

  const lineOf = useMemo(
    () => lineMaker(week, company, away.rows, now),
    [week, company, away.rows, now],
  );
  const { storedRows, pendingItems } = drafts;
  const lines = useMemo(() => {
    const [weeks, drafted] = [published.rows, storedRows].map(byMember);
    const steps = pendingItems
      .filter(({ status }) => status !== 'failed')
      .map(({ call }) => call.input.edits);
    return (isLoaded ? place.members : []).map((member) =>
      lineOf(
        member,
        weeks.get(member.id),
        drafted.get(member.id),
        steps.flatMap((edits) => edits[member.id] ?? []),
      ),
    );
  }, [isLoaded, place, published.rows, storedRows, pendingItems, lineOf]);

  return { lines, awaited, unsent: pendingItems.filter(({ status }) => status !== 'sent') };
}
