import { mdiPlus } from '@mdi/js';
import { REPORT_TYPES } from '@muster/domain/reports/periods';
import { say, t } from '@muster/domain/words';
import BlankSlate from '../../components/common/BlankSlate';
import List from '../../components/common/List';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Screen from '../../components/common/Screen';
import { APP_LOOK } from '../../components/reports/appLooks';
import { useAudience } from '../../hooks/directory/useAudience';
import { useTemplates } from '../../hooks/reports/useTemplates';
import { useRouter } from '../../hooks/useRouter';

function TemplateRow({ template: { id, name, type, audience, isOn } }) {
  const router = useRouter();
  const who = useAudience(audience).name;
  return (
    <ListRow
      {...APP_LOOK}
      title={name}
      subtitle={isOn ? say([REPORT_TYPES[type].label, who]) : t('Not in use')}
      onPress={() => router.open('ReportTemplate', { templateId: id })}
    />
  );
}

export default function ReportTemplatesScreen() {
  const router = useRouter();
  const { templates, awaited } = useTemplates();
  const create = {
    icon: mdiPlus,
    label: t('New template'),
    onPress: () => router.open('ReportTemplate'),
  };
  const blank = (
    <BlankSlate
      {...APP_LOOK}
      title={t('No templates yet')}
      message={t(
        'A template asks some people the same questions in each report, and adds up their numbers.',
      )}
      action={{ ...create, label: t('Start from an example') }}
    />
  );
  return (
    <Screen title={t('Report templates')} mainAction={create}>
      <List
        inCard
        rows={templates}
        renderRow={(template) => <TemplateRow template={template} />}
        empty={awaited ? <NotLoaded live={awaited} /> : blank}
      />
    </Screen>
  );
}
