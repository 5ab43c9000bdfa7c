import { audienceWords, EVERYONE, membersIn, withoutGone } from '@muster/domain/directory/audience';
import { namesOf } from '@muster/domain/directory/memberChanges';
import { workplacesOf } from '@muster/domain/directory/workplaces';
import { say } from '@muster/domain/words';
import { useMemo } from 'react';
import { placementQuery } from '../../redux/directory/queries';
import { useLive } from '../useLive';
import { useDepartments } from './useDepartments';
import { useActiveMembers, useCompany } from './usePeople';

const KEYS_OF_ANYONE = [EVERYONE];

/** An audience's `name`, and its `members` and `keys` as of today. */
export function useAudience(audience) {
  const company = useCompany();
  const everyone = useActiveMembers();
  const { rows, byId } = useDepartments();
  const names = useMemo(
    () => namesOf([...rows, ...workplacesOf(company), ...everyone]),
    [rows, company, everyone],
  );
  const members = useMemo(() => membersIn(audience, everyone, byId), [audience, everyone, byId]);
  return { name: say(audienceWords(audience, names)), members, keys: withoutGone(audience, names) };
}

/** The user's audience keys, as the rules know them. */
export const useMyAudienceKeys = ({ isNeeded = true } = {}) =>
  useLive(placementQuery, isNeeded ? {} : null).row?.keys ?? KEYS_OF_ANYONE;
