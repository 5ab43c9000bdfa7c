import { useMe } from '../../hooks/directory/usePeople';
import ColleagueScreen from './ColleagueScreen';

export default function OwnProfileScreen() {
  return <ColleagueScreen memberId={useMe().id} />;
}
