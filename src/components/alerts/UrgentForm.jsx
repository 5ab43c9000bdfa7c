import {
  ALERTS_PER_HOUR,
  CHANNELS,
  channelsFor,
  lengthProblem,
  visibleLength,
} from '@muster/domain/alerts/content';
import { urgentSendSchema } from '@muster/domain/alerts/schemas';
import { previewOf } from '@muster/domain/chat/preview';
import { readersOf } from '@muster/domain/chat/rights';
import { withoutMarks } from '@muster/domain/formatting';
import { say, t } from '@muster/domain/words';
import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useColleagues } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { sendUrgent } from '../../services/alerts/alerts';
import { newClientId } from '../../services/outbox/items';
import Card from '../common/Card';
import Facts from '../common/Facts';
import ChoiceField from '../common/form/ChoiceField';
import Form from '../common/form/Form';
import PeopleField from '../common/form/PeopleField';
import TextField from '../common/form/TextField';
import Page from '../common/Page';
import SwitchRow from '../common/SwitchRow';
import Text from '../common/Text';
import { CHANNEL_ICONS, channelOptions, describeKeepTrying } from './channels';
import ReachWarning from './ReachWarning';

export default function UrgentForm({ conversation, message, unreadIds }) {
  const router = useRouter();
  const colleagues = useColleagues();
  const people = useMemo(() => {
    const memberIds = new Set(readersOf(conversation, message));
    return colleagues.filter(({ id }) => memberIds.has(id));
  }, [colleagues, conversation, message]);
  const channels = channelsFor(message);
  const isVoice = message.kind === 'voice';

  const form = useSchemaForm({
    schema: urgentSendSchema,
    defaults: {
      conversationId: conversation.id,
      messageId: message.id,
      channel: channels[0],
      text: isVoice ? say(previewOf(message).text) : withoutMarks(message.body),
      recipientIds: unreadIds,
      keepTrying: false,
    },
    newIds: () => ({ sendId: newClientId() }),
    onSubmit: async (input) => router.replace('SentAlert', await sendUrgent(input)),
  });
  const { control, trigger } = form;
  const { channel, text, recipientIds, keepTrying } = useWatch({ control });

  // A text that is too long says so at once, and not only at Send.
  const problem = lengthProblem(text, channel);
  useEffect(() => {
    trigger('text');
  }, [problem, trigger]);

  const count = recipientIds.length;
  return (
    <Page>
      <Form
        form={form}
        tone="red"
        icon={CHANNEL_ICONS[channel]}
        submitLabel={
          channel === 'sms'
            ? t('Send SMS to {count, plural, one {# person} other {# people}}', { count })
            : t('Call {count, plural, one {# person} other {# people}}', { count })
        }
      >
        <ChoiceField
          form={form}
          name="channel"
          label={t('Send by')}
          hint={
            channel === 'call' &&
            (isVoice
              ? t('The call plays the clip. Voice cannot go by SMS.')
              : t('The call reads the text aloud.'))
          }
          options={channelOptions(channels)}
        />
        {isVoice ? (
          <Card padded>
            <Facts facts={{ [t('Message')]: text }} />
          </Card>
        ) : (
          <TextField
            multiline
            form={form}
            name="text"
            label={t('Text')}
            hint={t('{count} of {most, number} characters', {
              count: visibleLength(text),
              most: CHANNELS[channel].textLength,
            })}
          />
        )}
        <PeopleField
          form={form}
          name="recipientIds"
          label={t('Recipients')}
          hint={
            unreadIds.length > 0
              ? t('Starts with those who have not read it.')
              : t('Everyone has read this message.')
          }
          people={people}
        />
        <Card>
          <SwitchRow
            title={t('Keep trying')}
            subtitle={describeKeepTrying(channel)}
            subtitleLines={5}
            value={keepTrying}
            onChange={(value) => form.setValue('keepTrying', value)}
          />
        </Card>
        <ReachWarning recipientIds={recipientIds} />
      </Form>
      <Text variant="caption" color="muted" centered>
        {t(
          'Each person is also asked to confirm in Muster, and gets at most {count} alerts an hour.',
          { count: ALERTS_PER_HOUR },
        )}
      </Text>
    </Page>
  );
}
