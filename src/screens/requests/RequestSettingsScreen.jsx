import { mdiCarOutline, mdiPlus } from '@mdi/js';
import { nameOf } from '@muster/domain/directory/names';
import { REQUEST_KINDS, ROUTED_KINDS } from '@muster/domain/requests/kinds';
import { leaveTypesOf, policyIn } from '@muster/domain/requests/leaveTypes';
import { yearOf } from '@muster/domain/requests/ledger';
import { routeNamed } from '@muster/domain/requests/routes';
import { say, t } from '@muster/domain/words';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import SwitchRow from '../../components/common/SwitchRow';
import { APP_LOOKS } from '../../components/requests/appLooks';
import { describeStep } from '../../components/requests/requestLook';
import { useCompany, useMembersById } from '../../hooks/directory/usePeople';
import { useRequestForms } from '../../hooks/requests/useRequestForms';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { switchRequestForm } from '../../services/requests/settings';

function describeLeaveType(type, year) {
  if (!type.isOn) return t('Not in use');
  const policy = policyIn(year, type);
  const parts = [
    type.isPaid ? t('leave|Paid') : t('Unpaid'),
    policy &&
      t('{allowance, plural, one {# day} other {# days}} a year', { allowance: policy.allowance }),
    type.countsAtOnce && t('counts at once'),
  ];
  return say(parts.filter(Boolean));
}

function FormRow({ form: { id, name, questions, isOn }, ...row }) {
  const [change, isBusy] = useAction((wanted) => switchRequestForm(id, wanted));
  return (
    <SwitchRow
      {...APP_LOOKS.form}
      title={say(name)}
      subtitle={t('{count, plural, one {# question} other {# questions}}', {
        count: questions.length,
      })}
      value={isOn}
      disabled={isBusy}
      onChange={change}
      {...row}
    />
  );
}

export default function RequestSettingsScreen() {
  const router = useRouter();
  const company = useCompany();
  const membersById = useMembersById();
  const year = yearOf(useToday());
  const { forms, awaited } = useRequestForms();
  const opening = (...route) => ({ subtitleLines: 0, onPress: () => router.open(...route) });

  const routed = [
    ...ROUTED_KINDS.map((id) => ({ id, name: REQUEST_KINDS[id].label })),
    ...forms.filter(({ isOn }) => isOn),
  ];
  const renderRoute = ({ id, name }) => (
    <ListRow
      key={id}
      {...(APP_LOOKS[id] ?? APP_LOOKS.form)}
      title={say(name)}
      subtitle={routeNamed(id, company)
        .steps.map((step) =>
          describeStep(step, company.currency, nameOf(membersById.get(step.memberId))),
        )
        .join(' › ')}
      {...opening('ApprovalRoute', { routeKey: id })}
    />
  );

  const second = (
    <>
      <Section title={t('Types of leave')}>
        <Card>
          {leaveTypesOf(company).map((type) => (
            <ListRow
              key={type.id}
              {...APP_LOOKS.leave}
              title={say(type.title)}
              subtitle={describeLeaveType(type, year)}
              {...opening('LeaveType', { leaveType: type.id })}
            />
          ))}
          <ListRow icon={mdiPlus} title={t('New type of leave')} {...opening('LeaveType')} />
        </Card>
      </Section>
      <Section title={t('Expenses')}>
        <Card>
          <ListRow
            icon={mdiCarOutline}
            tone="rose"
            title={t('Receipts and mileage')}
            {...opening('ExpenseRules')}
          />
        </Card>
      </Section>
    </>
  );

  return (
    <Screen title={t('Requests')}>
      {awaited ? (
        <NotLoaded live={awaited} />
      ) : (
        <Page>
          <Columns second={second}>
            <Section title={t('Who approves')}>
              <Card>{routed.map(renderRoute)}</Card>
            </Section>
            <Section title={t('Forms')}>
              <Card>
                {forms.map((form) => (
                  <FormRow
                    key={form.id}
                    form={form}
                    {...opening('EditRequestForm', { formId: form.id })}
                  />
                ))}
                <ListRow icon={mdiPlus} title={t('New form')} {...opening('EditRequestForm')} />
              </Card>
            </Section>
          </Columns>
        </Page>
      )}
    </Screen>
  );
}
