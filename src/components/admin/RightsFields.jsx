import { DUTIES } from '@muster/domain/duties';
import { ROLES } from '@muster/domain/roles';
import { say, t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useWorkplaceOptions } from '../../hooks/directory/useWorkplace';
import ChoiceField from '../common/form/ChoiceField';
import { ROLE_PILLS } from '../directory/roles';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_PILLS[value].label }));

const DUTY_OPTIONS = Object.entries(DUTIES).map(([value, { label }]) => ({
  value,
  label: say(label),
}));

/** A member's role and duties, which only an admin sets. */
export default function RightsFields({ form }) {
  const duties = useWatch({ control: form.control, name: 'duties' });
  const workplaces = useWorkplaceOptions();

  return (
    <>
      <ChoiceField
        form={form}
        name="role"
        label={t('Role')}
        hint={t('Managers assign work and send urgent alerts. Admins also run the company.')}
        options={ROLE_OPTIONS}
      />
      <ChoiceField
        form={form}
        name="duties"
        label={t('Duties')}
        hint={t(
          'People opens members, departments, everyone’s leave and the timesheet. Finance opens expenses, trips and payroll. Rota plans shifts.',
        )}
        options={DUTY_OPTIONS}
      />
      {duties.includes('rota') && (
        <ChoiceField
          form={form}
          name="rotaWorkplaceIds"
          label={t('Plans the rota of')}
          options={workplaces}
        />
      )}
    </>
  );
}
