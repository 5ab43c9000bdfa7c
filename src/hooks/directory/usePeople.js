import { useSelector } from 'react-redux';
import {
  selectActiveMembers,
  selectColleagues,
  selectCompany,
  selectMembersById,
} from '../../redux/directory/queries';
import { selectIdentity } from '../../redux/session';

// The shell keeps the company and its members live, and shows no screen before it has them.

export const useCompany = () => useSelector(selectCompany);

/** Today's members, by name. */
export const useActiveMembers = () => useSelector(selectActiveMembers);

export const useMembersById = () => useSelector(selectMembersById);

export const useMember = (id) => useSelector((state) => selectMembersById(state).get(id));

export const useMe = () => useMember(useSelector(selectIdentity)?.memberId);

/** Everyone but the user. */
export const useColleagues = () => useSelector(selectColleagues);
