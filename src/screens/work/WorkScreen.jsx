import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import AppGrid from '../../components/work/AppGrid';
import { useLive } from '../../hooks/useLive';
import { approvalsQuery } from '../../redux/requests/queries';

export default function WorkScreen() {
  const approvals = useLive(approvalsQuery, { isDecided: false });
  return (
    <Screen title="Work">
      <Page>
        <Section title="Apps">
          <AppGrid counts={{ approvals: approvals.rows.length }} />
        </Section>
      </Page>
    </Screen>
  );
}
