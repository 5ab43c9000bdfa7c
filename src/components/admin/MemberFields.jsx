import { everyoneUnder } from '@muster/domain/directory/chain';
import { t } from '@muster/domain/words';
import { useMemo } from 'react';
import { departmentOptions, useDepartments } from '../../hooks/directory/useDepartments';
import { useActiveMembers } from '../../hooks/directory/usePeople';
import PeopleField from '../common/form/PeopleField';
import SelectField from '../common/form/SelectField';
import TextField from '../common/form/TextField';
import RightsFields from './RightsFields';

export default function MemberFields({ form, memberId, contactHint }) {
  const members = useActiveMembers();
  const departments = useDepartments();
  const managers = useMemo(() => {
    const ruledOut = new Set([memberId, ...everyoneUnder(memberId, members)]);
    return members.filter(({ id }) => !ruledOut.has(id));
  }, [members, memberId]);

  return (
    <>
      <TextField form={form} name="name" label={t('Name')} autoCapitalize="words" />
      <TextField form={form} name="title" label={t('Job title')} />
      <TextField form={form} name="staffNumber" label={t('Staff number')} autoCorrect={false} />
      <TextField
        form={form}
        name="email"
        label={t('Email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField form={form} name="phone" label={t('Phone')} inputMode="tel" hint={contactHint} />
      <SelectField
        form={form}
        name="departmentId"
        label={t('Department')}
        options={departmentOptions(departments.rows)}
      />
      <PeopleField
        form={form}
        name="managerId"
        label={t('Manager')}
        noneLabel={t('No manager')}
        people={managers}
      />
      <RightsFields form={form} />
    </>
  );
}
