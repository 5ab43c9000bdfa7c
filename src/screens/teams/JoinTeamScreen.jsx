import { joinTeamSchema } from '@muster/domain/teams/schemas';
import { t } from '@muster/domain/words';
import Form from '../../components/common/form/Form';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { joinTeam } from '../../services/teams/teams';

export default function JoinTeamScreen({ code = '' }) {
  const router = useRouter();
  const form = useSchemaForm({
    schema: joinTeamSchema,
    defaults: { inviteCode: code },
    onSubmit: async (input) => router.switchTo('Chat', await joinTeam(input)),
  });

  return (
    <Screen title={t('Join a team')}>
      <Page>
        <Form form={form} submitLabel={t('Join team')}>
          <TextField
            form={form}
            name="inviteCode"
            label={t('Invite code')}
            hint={t('Anyone in the team has it.')}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={form.submit}
          />
        </Form>
      </Page>
    </Screen>
  );
}
