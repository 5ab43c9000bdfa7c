import { mdiChatOutline, mdiPhoneOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { useActiveMembers, useMe, useMember } from '../../hooks/directory/usePeople';
import { useReach } from '../../hooks/directory/useReach';
import { space } from '../../theme';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Section from '../common/Section';
import ProfileRow from './ProfileRow';

const MOST_REPORTS_SHOWN = 8;

function ReachRow({ member, subtitle }) {
  const { chat, call } = useReach(member);
  const look = { variant: 'tinted', size: 20 };
  const buttons = (
    <>
      <IconButton
        {...look}
        icon={mdiChatOutline}
        label={`Chat with ${member.name}`}
        onPress={chat}
      />
      <IconButton
        {...look}
        icon={mdiPhoneOutline}
        label={`Call ${member.name}`}
        disabled={!member.phone}
        onPress={call}
      />
    </>
  );
  return <ProfileRow memberId={member.id} subtitle={subtitle} buttons={buttons} />;
}

/** The user's manager and direct reports. */
export default function CloseToYou() {
  const me = useMe();
  const manager = useMember(me.managerId);
  const reports = useActiveMembers().filter(({ managerId }) => managerId === me.id);
  if (!manager && reports.length === 0) return null;

  return (
    <View style={styles.frame}>
      <Section title="Close to you">
        <Card>
          {Boolean(manager) && <ReachRow member={manager} subtitle="Your manager" />}
          {reports.slice(0, MOST_REPORTS_SHOWN).map((member) => (
            <ReachRow key={member.id} member={member} subtitle={member.title} />
          ))}
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingTop: space.lg } });
