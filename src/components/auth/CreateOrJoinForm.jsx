import { createCompanySchema, joinCompanySchema } from '@muster/domain/auth/schemas';
import { isCurrency } from '@muster/domain/currencies';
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
    label: 'Join a company',
    schema: joinCompanySchema.prefs({ stripUnknown: true }),
    field: {
      name: 'inviteCode',
      label: 'Invite code',
      hint: 'Your admin has it.',
      autoCapitalize: 'characters',
      autoCorrect: false,
    },
    submitLabel: 'Join company',
    onSubmit: joinCompany,
  },
  {
    value: 'create',
    label: 'Create a company',
    schema: createCompanySchema.prefs({ stripUnknown: true }),
    field: { name: 'companyName', label: 'Company name', hint: 'You will be its admin.' },
    submitLabel: 'Create company',
    onSubmit: createCompany,
  },
];

function startingValues() {
  const { country, currency, timeZone } = deviceRegion();
  const typed = { personName: '', companyName: '', inviteCode: '' };
  return {
    ...typed,
    companyId: newClientId(),
    companyCode: newInviteCode(),
    country: country ?? 'US',
    currency: isCurrency(currency) ? currency : 'USD',
    timeZone,
  };
}

export default function CreateOrJoinForm() {
  const [defaults] = useState(startingValues);
  const [choice, setChoice] = useState('join');
  const { schema, field, submitLabel, onSubmit } = PATHS.find(({ value }) => value === choice);
  const form = useSchemaForm({ schema, defaults, onSubmit });

  return (
    <Form form={form} submitLabel={submitLabel}>
      <Segmented options={PATHS} value={choice} onChange={setChoice} />
      <TextField
        form={form}
        name="personName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField key={field.name} form={form} onSubmitEditing={form.submit} {...field} />
    </Form>
  );
}
