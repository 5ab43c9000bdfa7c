import { sumOf } from '@muster/domain/lists';
import { t } from '@muster/domain/words';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { publishRota } from '../../services/rota/rota';
import { tellDone } from '../../utils/feedback';
import Banner from '../common/Banner';
import ChoiceField from '../common/form/ChoiceField';
import Form from '../common/form/Form';
import ScrollSheet from '../common/ScrollSheet';
import Text from '../common/Text';

const REACHES = [
  { value: false, label: t('This week only') },
  { value: true, label: t('Later drafts too') },
];

/** It waits while edits are `unsent`, so that what is published is what is on screen. */
export default function PublishSheet({ week, lines, unsent, onClose }) {
  const form = useSchemaForm({
    defaults: { withLater: sumOf(lines, ({ changeCount }) => changeCount) === 0 },
    async onSubmit({ withLater }) {
      await publishRota({ rowIds: lines.map(({ id }) => id), weekStart: week[0], withLater });
      onClose();
      tellDone(t('The rota is published'));
    },
  });
  const count = sumOf(lines, ({ warningCount }) => warningCount);
  const isSaving = unsent.some(({ status }) => status === 'sending');

  return (
    <ScrollSheet title={t('Publish the rota?')} onClose={onClose}>
      <Form form={form} submitLabel={t('Publish')} disabled={isSaving}>
        <Text color="muted">
          {t(
            'Each person is told once, of their own changes. Days that are over stay as they are, and so do days of approved leave.',
          )}
        </Text>
        <ChoiceField form={form} name="withLater" label={t('Weeks')} options={REACHES} />
        <Banner
          tone="amber"
          message={
            count > 0 &&
            t('This week has {count, plural, one {# warning} other {# warnings}}.', { count })
          }
        />
        <Banner
          tone="blue"
          message={isSaving && t('Your last changes have yet to reach the server.')}
        />
      </Form>
    </ScrollSheet>
  );
}
