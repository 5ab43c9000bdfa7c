import { everyoneUnder } from '@muster/domain/directory/chain';
import { hasRole } from '@muster/domain/roles';
import { LANGUAGES, t } from '@muster/domain/words';
import { useMemo } from 'react';
import { departmentOptions, useDepartments } from '../../hooks/directory/useDepartments';
import { useActiveMembers, useMe } from '../../hooks/directory/usePeople';
import { useWorkplaceOptions } from '../../hooks/directory/useWorkplace';
import DateField from '../common/form/DateField';
import PeopleField from '../common/form/PeopleField';
import SelectField from '../common/form/SelectField';
import TextField from '../common/form/TextField';
import RightsFields from './RightsFields';

const LANGUAGE_OPTIONS = [
  { value: null, label: t('Not known') },
  ...Object.entries(LANGUAGES).map(([value, label]) => ({ value, label })),
];

export default function MemberFields({ form, memberId, contactHint }) {
  const members = useActiveMembers();
  const departments = useDepartments();
  const workplaces = useWorkplaceOptions(null);
  const isAdmin = hasRole(useMe(), 'admin');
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
      {workplaces.length > 1 && (
        <SelectField form={form} name="workplaceId" label={t('Workplace')} options={workplaces} />
      )}
      <PeopleField
        form={form}
        name="managerId"
        label={t('Manager')}
        noneLabel={t('No manager')}
        people={managers}
      />
      <DateField form={form} name="startDate" label={t('Start date')} />
      <SelectField
        form={form}
        name="language"
        label={t('Language')}
        hint={t('For their invitation. Once they sign in, Muster follows their device.')}
        options={LANGUAGE_OPTIONS}
      />
      {isAdmin && <RightsFields form={form} />}
    </>
  );
}
