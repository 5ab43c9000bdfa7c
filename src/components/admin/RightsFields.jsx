import { DUTIES } from '@muster/domain/duties';
import { ROLES } from '@muster/domain/roles';
import { t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import { useWorkplaceOptions } from '../../hooks/directory/useWorkplace';
import { optionsOf } from '../../utils/options';
import ChoiceField from '../common/form/ChoiceField';
import { ROLE_PILLS } from '../directory/roles';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_PILLS[value].label }));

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
        options={optionsOf(DUTIES)}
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
