import {
  mdiAccountMultipleOutline,
  mdiEmailFastOutline,
  mdiForumOutline,
  mdiOfficeBuildingMarkerOutline,
  mdiViewGridOutline,
} from '@mdi/js';
import { isStillToInvite } from '@muster/domain/auth/invitations';
import { audienceKey, EVERYONE } from '@muster/domain/directory/audience';
import { countPeople } from '@muster/domain/directory/names';
import {
  lacksLocation,
  MAIN_WORKPLACE,
  workplaceOf,
  workplacesOf,
} from '@muster/domain/directory/workplaces';
import { groupBy } from '@muster/domain/groupBy';
import { LIMITS } from '@muster/domain/limits';
import { say, t } from '@muster/domain/words';
import { useActiveMembers, useCompany } from '../directory/usePeople';
import { useInvitations } from './useInvitations';

function workplaceStep(company) {
  const workplaces = workplacesOf(company);
  const next = workplaces.find(lacksLocation);
  const advice =
    next?.id === MAIN_WORKPLACE
      ? t('With public holidays suggested')
      : next && t('{name} needs a location', { name: next.officeName });
  return {
    icon: mdiOfficeBuildingMarkerOutline,
    tone: 'violet',
    title: t('Workplace and hours'),
    subtitle: advice ?? say(workplaces.map(({ officeName }) => officeName)),
    isDone: !next,
    route: next ? ['Workplace', { workplaceId: next.id }] : ['Workplaces'],
  };
}

const peopleStep = (members) => ({
  icon: mdiAccountMultipleOutline,
  tone: 'blue',
  title: t('Add your people'),
  subtitle: members.length > 1 ? countPeople(members.length) : t('From an Excel or CSV file'),
  isDone: members.length > 1,
  route: [members.length > 1 ? 'Members' : 'ImportStaff'],
});

/** Everyone, and each workplace that has some but not all of them, as far as they fit in a group. */
function suggestedChats(company, members) {
  const sites = groupBy(members, (member) =>
    audienceKey('workplace', workplaceOf(member, company).id),
  );
  const shared = [...sites].filter(
    ([, people]) => people.length > 1 && people.length < members.length,
  );
  return [[EVERYONE, members], ...shared]
    .filter(([, people]) => people.length <= LIMITS.groupMembers)
    .map(([key]) => key);
}

function chatStep(company, members) {
  const isDone = company.chatAudience?.length > 0;
  return {
    icon: mdiForumOutline,
    tone: 'amber',
    title: t('Start the company’s chats'),
    subtitle: t('They follow the directory'),
    isDone,
    route: ['ManagedChats'],
    chats: isDone ? [] : suggestedChats(company, members),
  };
}

function invitationStep(invitations, members) {
  const count = invitations.rows.filter(isStillToInvite).length;
  return {
    icon: mdiEmailFastOutline,
    tone: 'rose',
    title: t('Send invitations'),
    subtitle: count > 0 ? t('{count, number} not invited yet', { count }) : t('By mail or SMS'),
    isDone: invitations.isLoaded && members.length > 1 && count === 0,
    route: ['Invitations'],
  };
}

const appStep = (company) => ({
  icon: mdiViewGridOutline,
  tone: 'indigo',
  title: t('Who sees which app'),
  subtitle: t('Hide what people do not need'),
  isDone: Boolean(company.appAudiences),
  route: ['Apps'],
});

/** Each step is a row's props with `isDone`, and the `route` that does it. One offers `chats` to start. */
export function useSetUpSteps() {
  const company = useCompany();
  const members = useActiveMembers();
  const invitations = useInvitations();
  return [
    workplaceStep(company),
    peopleStep(members),
    chatStep(company, members),
    invitationStep(invitations, members),
    appStep(company),
  ];
}
