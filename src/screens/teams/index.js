import GroupDetails from '../../components/teams/GroupDetails';
import GroupInfoScreen from './GroupInfoScreen';
import JoinTeamScreen from './JoinTeamScreen';
import NewTeamScreen from './NewTeamScreen';
import TeamInvitesScreen from './TeamInvitesScreen';

export default {
  screens: {
    GroupInfo: GroupInfoScreen,
    JoinTeam: JoinTeamScreen,
    NewTeam: NewTeamScreen,
    TeamInvites: TeamInvitesScreen,
  },
  GroupDetails,
};
