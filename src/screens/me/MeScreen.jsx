import { hasRole } from '@muster/domain/roles';
import CompanyCodeCard from '../../components/auth/CompanyCodeCard';
import Card from '../../components/common/Card';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import ProfileCard from '../../components/directory/ProfileCard';
import AppearancePicker from '../../components/me/AppearancePicker';
import SignOutRow from '../../components/me/SignOutRow';
import { useCompany, useMe } from '../../hooks/directory/usePeople';

export default function MeScreen() {
  const me = useMe();
  const company = useCompany();

  return (
    <Screen title="Me">
      <Page>
        <ProfileCard member={me} place={company.name} />
        {hasRole(me, 'admin') && <CompanyCodeCard />}
        <AppearancePicker />
        <Card>
          <SignOutRow />
        </Card>
      </Page>
    </Screen>
  );
}
