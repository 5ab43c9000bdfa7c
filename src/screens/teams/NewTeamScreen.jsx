import { createTeamSchema } from '@muster/domain/teams/schemas';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Form from '../../components/common/form/Form';
import PeopleField from '../../components/common/form/PeopleField';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import TeamInviteSheet from '../../components/teams/TeamInviteSheet';
import { useColleagues } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newInviteCode } from '../../services/auth/account';
import { newClientId } from '../../services/outbox/items';
import { createTeam } from '../../services/teams/teams';

export default function NewTeamScreen() {
  const router = useRouter();
  const colleagues = useColleagues();
  const [team, setTeam] = useState(null);
  const form = useSchemaForm({
    schema: createTeamSchema,
    defaults: { name: '', memberIds: [] },
    newIds: () => ({ conversationId: newClientId(), code: newInviteCode() }),
    draftKey: 'new-team',
    async onSubmit(input) {
      await createTeam(input);
      setTeam({ id: input.conversationId, name: input.name });
    },
  });

  return (
    <Screen title={t('New team')}>
      <Page>
        <Form form={form} submitLabel={t('Create team')}>
          <TextField form={form} name="name" label={t('Team name')} autoFocus />
          <PeopleField
            form={form}
            name="memberIds"
            label={t('Members')}
            hint={t('Others can join later with the team’s invite code.')}
            people={colleagues}
          />
        </Form>
      </Page>
      {team !== null && (
        <TeamInviteSheet
          team={team}
          onClose={() => {
            setTeam(null);
            router.switchTo('Chat', { conversationId: team.id });
          }}
        />
      )}
    </Screen>
  );
}
