import { companySchema } from '@muster/domain/admin/schemas';
import { editInput } from '@muster/domain/edits';
import { t } from '@muster/domain/words';
import Banner from '../../components/common/Banner';
import Form from '../../components/common/form/Form';
import SelectField from '../../components/common/form/SelectField';
import TextField from '../../components/common/form/TextField';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import { useCompany } from '../../hooks/directory/usePeople';
import { useFetched } from '../../hooks/useFetched';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateCompany } from '../../services/admin/organisation';
import { fetchRegions } from '../../services/directory/people';
import { tellDone } from '../../utils/feedback';

const REGION_FIELDS = [
  { name: 'country', label: t('Country'), hint: t('For phone numbers without a country code.') },
  { name: 'currency', label: t('Currency'), hint: t('For new expenses and orders.') },
  { name: 'timeZone', label: t('Time zone'), hint: t('For working hours and report periods.') },
];

export default function CompanyScreen() {
  const router = useRouter();
  const { name, country, currency, timeZone } = useCompany();
  const { value: regions, failure, retry } = useFetched(fetchRegions);
  const stored = { name, country, currency, timeZone };
  const form = useSchemaForm({
    schema: companySchema,
    stored,
    draftKey: 'company',
    async onSubmit(values) {
      await updateCompany(editInput(stored, values));
      tellDone(t('Company saved.'));
      router.back();
    },
  });

  // The present value shows before the lists arrive, and where they spell it differently.
  function optionsFor(field) {
    const listed = regions?.[field] ?? [];
    const value = stored[field];
    return listed.some((option) => option.value === value)
      ? listed
      : [{ value, label: value }, ...listed];
  }

  return (
    <Screen title={t('Name and region')}>
      <Page>
        <Form form={form} submitLabel={t('Save')}>
          <Banner
            tone="amber"
            message={failure}
            action={{ label: t('Try again'), onPress: retry }}
          />
          <TextField form={form} name="name" label={t('Company name')} />
          {REGION_FIELDS.map((field) => (
            <SelectField key={field.name} form={form} options={optionsFor(field.name)} {...field} />
          ))}
        </Form>
      </Page>
    </Screen>
  );
}
