import { mdiPlus } from '@mdi/js';
import { isAbsence } from '@muster/domain/attendance/absences';
import { DUTIES, holdsDuty } from '@muster/domain/duties';
import { LIMITS } from '@muster/domain/limits';
import { dutyOver, REQUEST_KINDS, ROUTED_KINDS } from '@muster/domain/requests/kinds';
import { APPROVERS, routeNamed, stepFor } from '@muster/domain/requests/routes';
import { saveRouteSchema } from '@muster/domain/requests/settingSchemas';
import { say, t } from '@muster/domain/words';
import { useWatch } from 'react-hook-form';
import Button from '../../components/common/Button';
import ChoiceField from '../../components/common/form/ChoiceField';
import Form from '../../components/common/form/Form';
import PeopleField from '../../components/common/form/PeopleField';
import RowsField from '../../components/common/form/RowsField';
import TextField from '../../components/common/form/TextField';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import Unavailable from '../../components/common/Unavailable';
import { useActiveMembers, useCompany } from '../../hooks/directory/usePeople';
import { useRequestForms } from '../../hooks/requests/useRequestForms';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveRoute } from '../../services/requests/settings';
import { optionsOf } from '../../utils/options';
import { amountAsTyped, asTyped } from '../../services/device/typedNumbers';

const typedStep = (step) => ({
  ...step,
  aboveAmount: amountAsTyped(step.aboveAmount),
  aboveDays: asTyped(step.aboveDays),
});

function StepFields({ form, path, example }) {
  const people = useActiveMembers();
  const { currency } = useCompany();
  const who = useWatch({ control: form.control, name: `${path}.who` });
  const at = (name) => ({ form, name: `${path}.${name}` });
  const limit = { inputMode: 'decimal', placeholder: t('Always') };
  const isUnheld = who in DUTIES && !people.some((member) => holdsDuty(member, who));
  return (
    <>
      <ChoiceField
        {...at('who')}
        label={t('Approver')}
        hint={isUnheld && t('Nobody has this duty yet, so an admin decides.')}
        options={optionsOf(APPROVERS)}
      />
      {who === 'person' && (
        <PeopleField {...at('memberId')} label={t('field|Person')} people={people} />
      )}
      {dutyOver(example) === 'finance' && (
        <TextField
          {...at('aboveAmount')}
          {...limit}
          label={t('Only above this amount in {currency}', { currency })}
        />
      )}
      {isAbsence(example) && (
        <TextField {...at('aboveDays')} {...limit} label={t('Only above this many working days')} />
      )}
    </>
  );
}

/** `example` stands for the requests that take the route. */
function RouteForm({ routeKey: key, example }) {
  const router = useRouter();
  const company = useCompany();
  const people = useActiveMembers();
  const { steps, copiedIds } = routeNamed(key, company);
  const form = useSchemaForm({
    schema: saveRouteSchema,
    defaults: { key, currency: company.currency },
    stored: {
      steps: steps.map(typedStep),
      copiedIds: copiedIds.filter((id) => people.some((member) => member.id === id)),
    },
    draftKey: `approval-route/${key}`,
    onSubmit: (values) => saveRoute(values).then(router.back),
  });
  const nextStep = typedStep(stepFor(dutyOver(example) ?? 'nextManager'));

  return (
    <Page>
      <Form form={form} submitLabel={t('Save')}>
        <Text color="muted">
          {t(
            'Each step is asked in turn. Nobody decides their own request or is asked twice. Requests that are under way keep their route.',
          )}
        </Text>
        <RowsField
          isOrdered
          form={form}
          name="steps"
          most={LIMITS.routeSteps}
          titleOf={(number) => t('Step {number}', { number })}
          renderAdding={(append) => (
            <Button
              variant="text"
              icon={mdiPlus}
              label={t('Add a step')}
              onPress={() => append(nextStep)}
            />
          )}
        >
          {(path) => <StepFields form={form} path={path} example={example} />}
        </RowsField>
        <PeopleField
          form={form}
          name="copiedIds"
          label={t('Copies')}
          hint={t('They can read these requests, and are told when one is approved.')}
          people={people}
        />
      </Form>
    </Page>
  );
}

export default function ApprovalRouteScreen({ routeKey }) {
  const { forms, awaited } = useRequestForms();
  const fields = forms.find(({ id }) => id === routeKey);
  const kind = ROUTED_KINDS.includes(routeKey) ? routeKey : fields && 'form';
  const missing = awaited ? <NotLoaded live={awaited} /> : <Unavailable />;
  return (
    <Screen title={t('Who approves')} subtitle={say(fields?.name ?? REQUEST_KINDS[kind]?.label)}>
      {kind ? <RouteForm routeKey={routeKey} example={{ kind, fields }} /> : missing}
    </Screen>
  );
}
