export { default as GroupInfoScreen } from './GroupInfoScreen';
export { default as JoinTeamScreen } from './JoinTeamScreen';
export { default as NewTeamScreen } from './NewTeamScreen';
export { default as TeamInvitesScreen } from './TeamInvitesScreen';
