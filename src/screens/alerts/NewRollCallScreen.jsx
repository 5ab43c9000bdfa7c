import { mdiAlarmLightOutline } from '@mdi/js';
import { CHANNELS } from '@muster/domain/alerts/content';
import { rollCallPlacesOf } from '@muster/domain/alerts/rollCall';
import { rollCallSchema } from '@muster/domain/alerts/schemas';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { channelOptions, describeKeepTrying } from '../../components/alerts/channels';
import ChoiceField from '../../components/common/form/ChoiceField';
import Form from '../../components/common/form/Form';
import SelectField from '../../components/common/form/SelectField';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { useWorkplace } from '../../hooks/directory/useWorkplace';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { startRollCall } from '../../services/alerts/alerts';
import { newClientId } from '../../services/outbox/items';

export default function NewRollCallScreen() {
  const router = useRouter();
  const places = rollCallPlacesOf(useMe(), useCompany());
  const own = useWorkplace();
  const form = useSchemaForm({
    schema: rollCallSchema,
    defaults: {
      workplaceId: own.id,
      channel: 'sms',
      text: t('Emergency roll-call. Get to a safe place, then answer in Muster.'),
    },
    newIds: () => ({ sendId: newClientId() }),
    onSubmit: async (input) => router.replace('RollCall', await startRollCall(input)),
  });
  const channel = useWatch({ control: form.control, name: 'channel' });

  return (
    <Screen title={t('Start a roll-call')} subtitle={places.length === 1 && own.officeName}>
      <Page>
        <Form
          form={form}
          tone="red"
          icon={mdiAlarmLightOutline}
          submitLabel={t('Alert everyone clocked in')}
        >
          {places.length > 1 && (
            <SelectField
              form={form}
              name="workplaceId"
              label={t('Workplace')}
              options={places.map(({ id, officeName }) => ({ value: id, label: officeName }))}
            />
          )}
          <TextField multiline form={form} name="text" label={t('Text')} />
          <ChoiceField
            form={form}
            name="channel"
            label={t('First by')}
            hint={describeKeepTrying(channel)}
            options={channelOptions(Object.keys(CHANNELS))}
          />
        </Form>
        <Text variant="caption" color="muted" centered>
          {t('The banner and push reach everyone. Calls and SMS follow where the limits allow.')}
        </Text>
      </Page>
    </Screen>
  );
}
