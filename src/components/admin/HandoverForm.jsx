import { HANDOVER_KINDS } from '@muster/domain/recordKinds';
import { removalSchema } from '@muster/domain/admin/schemas';
import { listNames } from '@muster/domain/directory/names';
import { formatCount } from '@muster/domain/text';
import { say, t } from '@muster/domain/words';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useActiveMembers, useMember } from '../../hooks/directory/usePeople';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { removeMember } from '../../services/admin/organisation';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Form from '../common/form/Form';
import PeopleField from '../common/form/PeopleField';
import Section from '../common/Section';
import Text from '../common/Text';

const KINDS = Object.keys(HANDOVER_KINDS).sort();

/** Asks who takes over each kind of thing that `member` holds, and removes them. */
export default function HandoverForm({ member, counts, defaultHeirId, onRemoved }) {
  const members = useActiveMembers();
  const manager = useMember(member.managerId);
  const defaultHeir = useMember(defaultHeirId);
  const others = useMemo(() => members.filter(({ id }) => id !== member.id), [members, member.id]);
  const held = KINDS.filter((kind) => counts[kind] > 0);
  const form = useSchemaForm({
    schema: removalSchema,
    defaults: { memberId: member.id, ...Object.fromEntries(held.map((kind) => [kind, null])) },
    onSubmit: (input) => removeMember(input).then(onRemoved),
  });

  const chosen = useWatch({ control: form.control });
  const byDefault = (kind) => ({ manager, defaultHeir })[HANDOVER_KINDS[kind].goesTo];
  const heirIds = held.map((kind) => chosen[kind] ?? byDefault(kind)?.id);
  const absentHeirs = others.filter(({ id, userId }) => !userId && heirIds.includes(id));
  const directReports = members.filter(({ managerId }) => managerId === member.id);

  return (
    <Form form={form} tone="red" submitLabel={t('Remove {name}', { name: member.name })}>
      <Section title={t('Who takes over')}>
        <Card padded>
          {held.length === 0 && <Text color="muted">{t('There is nothing to hand over.')}</Text>}
          {held.map((kind) => (
            <PeopleField
              key={kind}
              form={form}
              name={kind}
              label={`${say(HANDOVER_KINDS[kind].label)} (${formatCount(counts[kind])})`}
              people={others}
              noneLabel={
                say(HANDOVER_KINDS[kind].noneLabel) ?? byDefault(kind)?.name ?? t('No manager')
              }
              hint={HANDOVER_KINDS[kind].hintOf?.({ counts, defaultHeir, directReports })}
            />
          ))}
        </Card>
      </Section>
      <Banner
        tone="amber"
        message={
          absentHeirs.length > 0 &&
          t(
            '{count, plural, one {{names} has never signed in. What they take over waits until they do.} other {{names} have never signed in. What they take over waits until they do.}}',
            { count: absentHeirs.length, names: listNames(absentHeirs) },
          )
        }
      />
    </Form>
  );
}
