import { SafeAreaView } from 'react-native-safe-area-context';
import NotLoaded from '../components/common/NotLoaded';
import { useInboxSync } from '../hooks/chat/useInboxSync';
import { useMe } from '../hooks/directory/usePeople';
import { useLive } from '../hooks/useLive';
import { companyQuery, membersQuery } from '../redux/directory/queries';
import { makeStyles } from '../theme';
import Shell from './Shell';

/** Keeps live what every screen relies on, for as long as a member is signed in. */
export default function Workspace() {
  const styles = useStyles();
  const company = useLive(companyQuery);
  const members = useLive(membersQuery);
  const me = useMe();
  useInboxSync();

  if (me && company.row) return <Shell />;
  return (
    <SafeAreaView style={styles.page}>
      <NotLoaded live={me ? company : members} />
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.card } }));
