import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import CompanyInviteRow from './CompanyInviteRow';
import ImportStaffRow from './ImportStaffRow';
import Card from '../common/Card';
import Section from '../common/Section';

/** The next step for the admin of a company that has nobody else yet. */
export default function BringColleagues() {
  return (
    <View style={styles.frame}>
      <Section title={t('Bring your colleagues in')}>
        <Card>
          <CompanyInviteRow />
          <ImportStaffRow />
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingTop: space.lg } });
