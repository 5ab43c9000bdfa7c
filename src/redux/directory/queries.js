import { indexById } from '@muster/domain/lists';
import { textOrder } from '@muster/domain/text';
import { createSelector } from '@reduxjs/toolkit';
import {
  watchCompany,
  watchDepartments,
  watchMembers,
  watchPlacement,
} from '../../services/directory/people';
import { liveQuery } from '../liveQuery';
import { selectScope } from '../session';

export const companyQuery = liveQuery('company', watchCompany);

export const membersQuery = liveQuery('members', watchMembers);

export const departmentsQuery = liveQuery('departments', watchDepartments);

export const placementQuery = liveQuery('placement', watchPlacement);

export const selectCompany = (state) => companyQuery.select(state, selectScope(state)).rows[0];

const selectMemberRows = (state) => membersQuery.select(state, selectScope(state)).rows;

/** Former members too, since what they wrote remains. */
export const selectMembersById = createSelector([selectMemberRows], indexById);

export const selectActiveMembers = createSelector([selectMemberRows], (rows) => {
  const compare = textOrder();
  return rows.filter((member) => member.active).sort((a, b) => compare(a.name, b.name));
});

export const selectColleagues = createSelector(
  [selectActiveMembers, selectScope],
  (members, { memberId }) => members.filter(({ id }) => id !== memberId),
);
