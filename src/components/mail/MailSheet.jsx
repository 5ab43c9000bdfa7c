import { LIMITS } from '@muster/domain/limits';
import { excerpt } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { useDeclared } from '../../hooks/useDeclared';
import { useSend } from '../../hooks/useSend';
import { mailDismissal } from '../../services/mail/mailbox';
import Button from '../common/Button';
import Facts from '../common/Facts';
import ScrollSheet from '../common/ScrollSheet';
import Text from '../common/Text';

export default function MailSheet({ item, dismissedIds, onClose }) {
  const { formatMoment } = useDates();
  const send = useSend();
  const [newTodo] = useDeclared('newTodo');
  const subject = item.subject || t('No subject');
  const text = excerpt(
    t('Answer {sender}: {subject}', { sender: item.fromName || item.from, subject }),
    LIMITS.titleLength,
  );
  const [makeTodo] = useAction(() => send(newTodo, { text }).then(onClose), {
    success: t('It is in your to-dos, under Tasks.'),
  });
  const [dismiss] = useAction(() =>
    send(mailDismissal, { itemId: item.id, dismissedIds }).then(onClose),
  );

  return (
    <ScrollSheet title={t('Mail')} onClose={onClose}>
      <Text selectable variant="label">
        {subject}
      </Text>
      <Facts
        facts={{
          [t('Sender')]: (
            <Text selectable>{[item.fromName, item.from].filter(Boolean).join('\n')}</Text>
          ),
          [t('Date')]: formatMoment(item.receivedAt),
        }}
      />
      <Button label={t('Make a to-do')} onPress={makeTodo} />
      <Button
        variant="outlined"
        label={dismissedIds.includes(item.id) ? t('List it again') : t('mail|Dismiss')}
        onPress={dismiss}
      />
    </ScrollSheet>
  );
}
