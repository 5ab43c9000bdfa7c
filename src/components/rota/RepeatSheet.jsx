import { rotationSchema } from '@muster/domain/rota/schemas';
import { t } from '@muster/domain/words';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { repeatRota } from '../../services/rota/rota';
import { tellDone } from '../../utils/feedback';
import ChoiceField from '../common/form/ChoiceField';
import Form from '../common/form/Form';
import ScrollSheet from '../common/ScrollSheet';

const weeksOf = (counts) =>
  counts.map((count) => ({
    value: count,
    label: t('{count, plural, one {# week} other {# weeks}}', { count }),
  }));

/** `onRepeated` gets the edits that undo it, and says whether there are any. */
export default function RepeatSheet({ week, lines, onRepeated, onClose }) {
  const form = useSchemaForm({
    schema: rotationSchema,
    defaults: { cycleWeeks: 1, weeks: 4 },
    async onSubmit(rotation) {
      const { undo } = await repeatRota({
        ...rotation,
        rowIds: lines.map(({ id }) => id),
        weekStart: week[0],
      });
      onClose();
      tellDone(
        onRepeated(undo) ? t('The coming weeks are drafted') : t('There was nothing to fill in'),
      );
    },
  });
  return (
    <ScrollSheet title={t('Repeat a rotation')} onClose={onClose}>
      <Form form={form} submitLabel={t('Repeat')}>
        <ChoiceField
          form={form}
          name="cycleWeeks"
          label={t('The rotation takes')}
          hint={t('It ends with the week on screen.')}
          options={weeksOf([1, 2, 3, 4, 5, 6, 8])}
        />
        <ChoiceField
          form={form}
          name="weeks"
          label={t('Draft the next')}
          hint={t('A week that is already planned for someone stays as it is.')}
          options={weeksOf([1, 2, 3, 4, 6, 8, 12])}
        />
      </Form>
    </ScrollSheet>
  );
}
