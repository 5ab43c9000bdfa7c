import { EVERYONE } from '@muster/domain/directory/audience';
import { pick } from '@muster/domain/edits';
import { LAST_DAY } from '@muster/domain/repeat';
import { REPORT_TYPES } from '@muster/domain/reports/periods';
import { saveTemplateSchema } from '@muster/domain/reports/schemas';
import { say, t } from '@muster/domain/words';
import AudienceField from '../../components/common/form/AudienceField';
import ChoiceField from '../../components/common/form/ChoiceField';
import DateField from '../../components/common/form/DateField';
import PeopleField from '../../components/common/form/PeopleField';
import RepeatDayField from '../../components/common/form/RepeatDayField';
import TextField from '../../components/common/form/TextField';
import TickField from '../../components/common/form/TickField';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import Unavailable from '../../components/common/Unavailable';
import EditorPage from '../../components/forms/EditorPage';
import { useAudience } from '../../hooks/directory/useAudience';
import { useActiveMembers } from '../../hooks/directory/usePeople';
import { useTemplates } from '../../hooks/reports/useTemplates';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newClientId } from '../../services/outbox/items';
import { saveTemplate } from '../../services/reports/reports';

const EXAMPLE = {
  name: '',
  isOn: true,
  audience: [EVERYONE],
  repeat: { every: 'day', weekdays: [5], day: LAST_DAY },
  dueTime: '17:00',
  readerIds: [],
  questions: [
    { id: 'fcount', kind: 'number', label: t('Orders handled'), isRequired: true },
    { id: 'fblocked', kind: 'text', label: t('What is in the way?'), isRequired: false },
  ],
};

const TYPES = Object.values(REPORT_TYPES).map(({ every, label }) => ({
  value: every,
  label: say(label),
}));

function Editor({ template }) {
  const router = useRouter();
  const people = useActiveMembers();
  const { keys: audience } = useAudience((template ?? EXAMPLE).audience);
  const stored = template && {
    ...pick(template, Object.keys(EXAMPLE)),
    audience,
    repeat: { ...EXAMPLE.repeat, ...template.repeat },
    readerIds: template.readerIds.filter((id) => people.some((member) => member.id === id)),
  };
  const form = useSchemaForm({
    schema: saveTemplateSchema,
    defaults: EXAMPLE,
    stored,
    newIds: () => ({ templateId: template?.id ?? newClientId() }),
    draftKey: `report-template/${template?.id ?? 'new'}`,
    onSubmit: (values) => saveTemplate(values).then(router.back),
  });

  return (
    <EditorPage form={form}>
      <TextField form={form} name="name" label={t('Name of the template')} />
      <AudienceField form={form} label={t('Who writes it')} />
      <ChoiceField form={form} name="repeat.every" label={t('Type')} options={TYPES} />
      <RepeatDayField form={form} />
      <DateField
        form={form}
        name="dueTime"
        mode="time"
        label={t('Deadline')}
        hint={t('Whoever has worked and not reported is reminded an hour before.')}
      />
      <PeopleField
        form={form}
        name="readerIds"
        label={t('Copies')}
        noneLabel={t('Nobody')}
        hint={t('They get each report beside its recipient. Authors see their names.')}
        people={people}
      />
      {Boolean(template) && <TickField form={form} name="isOn" label={t('It is in use')} />}
    </EditorPage>
  );
}

export default function ReportTemplateScreen({ templateId }) {
  const { templates, awaited } = useTemplates();
  const template = templates.find(({ id }) => id === templateId);
  const missing = awaited ? <NotLoaded live={awaited} /> : <Unavailable />;
  return (
    <Screen title={templateId ? t('Edit template') : t('New template')}>
      {templateId && !template ? missing : <Editor template={template} />}
    </Screen>
  );
}
