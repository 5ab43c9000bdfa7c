import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { useActiveMembers, useMe, useMember } from '../../hooks/directory/usePeople';
import { space } from '../../theme';
import Card from '../common/Card';
import Section from '../common/Section';
import ReachRow from './ReachRow';

const MOST_REPORTS_SHOWN = 8;

/** The user's manager and direct reports. */
export default function CloseToYou() {
  const me = useMe();
  const manager = useMember(me.managerId);
  const reports = useActiveMembers().filter(({ managerId }) => managerId === me.id);
  if (!manager && reports.length === 0) return null;

  return (
    <View style={styles.frame}>
      <Section title={t('Close to you')}>
        <Card>
          {Boolean(manager) && <ReachRow member={manager} subtitle={t('Your manager')} />}
          {reports.slice(0, MOST_REPORTS_SHOWN).map((member) => (
            <ReachRow key={member.id} member={member} subtitle={member.title} />
          ))}
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingTop: space.lg } });
