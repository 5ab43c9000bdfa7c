import { chatStatesQuery, conversationsQuery } from './chat/queries';
import { companyQuery, membersQuery } from './directory/queries';

/** What the shell and the Messages list are drawn from. */
export const FIRST_LISTS = [companyQuery, membersQuery, conversationsQuery, chatStatesQuery];
