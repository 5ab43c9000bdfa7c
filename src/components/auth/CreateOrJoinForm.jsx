import { createCompanySchema, joinCompanySchema } from '@muster/domain/auth/schemas';
import { isCurrency } from '@muster/domain/currencies';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Form from '../common/form/Form';
import TextField from '../common/form/TextField';
import Segmented from '../common/Segmented';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newInviteCode } from '../../services/auth/account';
import { createCompany, joinCompany } from '../../services/auth/membership';
import { deviceRegion } from '../../services/device/region';
import { newClientId } from '../../services/outbox/items';

const PATHS = [
  {
    value: 'join',
    label: t('Join a company'),
    schema: joinCompanySchema.prefs({ stripUnknown: true }),
    field: {
      name: 'inviteCode',
      label: t('Invite code'),
      hint: t('Your admin has it.'),
      autoCapitalize: 'characters',
      autoCorrect: false,
    },
    submitLabel: t('Join company'),
    onSubmit: joinCompany,
  },
  {
    value: 'create',
    label: t('Create a company'),
    schema: createCompanySchema.prefs({ stripUnknown: true }),
    field: { name: 'companyName', label: t('Company name'), hint: t('You will be its admin.') },
    submitLabel: t('Create company'),
    onSubmit: createCompany,
  },
];

function startingValues(inviteCode) {
  const { country, currency, timeZone } = deviceRegion();
  const typed = { personName: '', companyName: '', inviteCode };
  return {
    ...typed,
    companyId: newClientId(),
    companyCode: newInviteCode(),
    country: country ?? 'US',
    currency: isCurrency(currency) ? currency : 'USD',
    timeZone,
  };
}

export default function CreateOrJoinForm({ inviteCode = '' }) {
  const [defaults] = useState(() => startingValues(inviteCode));
  const [choice, setChoice] = useState('join');
  const { schema, field, submitLabel, onSubmit } = PATHS.find(({ value }) => value === choice);
  const form = useSchemaForm({ schema, defaults, onSubmit });

  return (
    <Form form={form} submitLabel={submitLabel}>
      <Segmented options={PATHS} value={choice} onChange={setChoice} />
      <TextField
        form={form}
        name="personName"
        label={t('Your name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField key={field.name} form={form} onSubmitEditing={form.submit} {...field} />
    </Form>
  );
}
