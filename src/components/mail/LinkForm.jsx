import { serverFor } from '@muster/domain/mail/providers';
import { linkMailboxSchema } from '@muster/domain/mail/schemas';
import { t } from '@muster/domain/words';
import { useMe } from '../../hooks/directory/usePeople';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { linkMailbox } from '../../services/mail/mailbox';
import { tellDone } from '../../utils/feedback';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import Text from '../common/Text';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

/** It keeps no draft, which would put the password on disk. */
export default function LinkForm({ account, onLinked }) {
  const me = useMe();
  const form = useSchemaForm({
    schema: linkMailboxSchema,
    defaults: {
      imapHost: account?.imapHost ?? serverFor(me.email),
      address: account?.address ?? me.email,
      login: account?.login ?? '',
      password: '',
    },
    async onSubmit(input) {
      await linkMailbox(input);
      tellDone(t('Mailbox linked'));
      onLinked?.();
    },
  });

  // A server that the person has typed themselves stays.
  function typeAddress(address) {
    const { imapHost, address: before } = form.getValues();
    const options = { shouldValidate: form.formState.isSubmitted };
    if (imapHost === serverFor(before)) form.setValue('imapHost', serverFor(address), options);
    form.setValue('address', address, options);
  }

  return (
    <Form form={form} submitLabel={t('Link mailbox')}>
      <Text color="muted">
        {t(
          'Muster reminds you of flagged mail and mail from your manager. It reads only senders, subjects and dates, and marks nothing as read.',
        )}
      </Text>
      <TextField
        form={form}
        name="address"
        label={t('Email address')}
        inputMode="email"
        onChangeText={typeAddress}
        {...AS_TYPED}
      />
      <TextField
        form={form}
        name="imapHost"
        label={t('IMAP server')}
        placeholder="imap.company.com"
        inputMode="url"
        {...AS_TYPED}
      />
      <TextField
        form={form}
        name="login"
        label={t('User name')}
        hint={t('Only if you do not sign in with the address.')}
        {...AS_TYPED}
      />
      <TextField
        form={form}
        name="password"
        label={t('App password')}
        hint={t(
          'Create one in your mail account’s security settings. It is stored encrypted, and never on this device.',
        )}
        secureTextEntry
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...AS_TYPED}
      />
    </Form>
  );
}
