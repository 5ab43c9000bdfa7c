import { mdiFormatListChecks, mdiPencilOutline, mdiPlus } from '@mdi/js';
import { editOf } from '@muster/domain/edits';
import { todoSchema } from '@muster/domain/tasks/schemas';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import Banner from '../../components/common/Banner';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Chips from '../../components/common/Chips';
import Form from '../../components/common/form/Form';
import TextField from '../../components/common/form/TextField';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import LiveList from '../../components/common/LiveList';
import RecordPill from '../../components/common/RecordPill';
import Screen from '../../components/common/Screen';
import ScrollSheet from '../../components/common/ScrollSheet';
import Stack from '../../components/common/Stack';
import Tick from '../../components/common/Tick';
import { useLive } from '../../hooks/useLive';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSend } from '../../hooks/useSend';
import { todosQuery } from '../../redux/tasks/queries';
import { newTodo, todoEdit } from '../../services/tasks/todos';
import { tellFailure } from '../../utils/feedback';

const STATES = [
  { value: 'open', label: t('To do') },
  { value: 'done', label: t('Finished') },
];
const EMPTY = { text: '' };

function NewTodo() {
  const send = useSend();
  const form = useSchemaForm({
    schema: todoSchema,
    defaults: EMPTY,
    draftKey: 'new-todo',
    onSubmit: (values) => send(newTodo, values).then(() => form.reset(EMPTY)),
  });
  return (
    <>
      <TextField
        isLabelInside
        form={form}
        name="text"
        label={t('New to-do')}
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={form.submit}
        trailing={
          <IconButton
            icon={mdiPlus}
            color="brand"
            label={t('Add the to-do')}
            onPress={form.submit}
          />
        }
      />
      <Banner message={form.failure} />
    </>
  );
}

function TodoSheet({ todo, onChange, onClose }) {
  const finish = (changes) => onChange(todo, changes).then(onClose);
  const form = useSchemaForm({
    schema: todoSchema,
    stored: { text: todo.text },
    draftKey: `todo/${todo.id}`,
    onSubmit: finish,
  });
  return (
    <ScrollSheet title={t('Edit')} onClose={onClose}>
      <Form form={form} submitLabel={t('Save')}>
        <TextField form={form} name="text" label={t('To-do')} multiline short />
      </Form>
      <Button
        variant="text"
        tone="red"
        label={t('Delete')}
        onPress={() => finish({ state: 'deleted', text: '' }).catch(tellFailure)}
      />
    </ScrollSheet>
  );
}

export default function TodosScreen() {
  const send = useSend();
  const [state, setState] = useState('open');
  const [editedId, setEditedId] = useState(null);
  const live = useLive(todosQuery, { state });
  // One that was just ticked stays in its place until that is stored, so that a slip is easily undone.
  const rows = live.rows.filter(
    (todo) =>
      todo.state !== 'deleted' &&
      (todo.state === state || live.storedRows.some(({ id }) => id === todo.id)),
  );
  const edited = rows.find(({ id }) => id === editedId);
  const change = (todo, changes) =>
    send(todoEdit, { todoId: todo.id, edit: editOf(todo, changes) });

  function renderTodo(todo) {
    const isDone = todo.state === 'done';
    return (
      <ListRow
        role="checkbox"
        aria-checked={isDone}
        leading={<Tick isOn={isDone} />}
        title={todo.text}
        titleLines={0}
        trailing={<RecordPill record={todo} />}
        buttons={
          <IconButton
            icon={mdiPencilOutline}
            size={20}
            label={t('Edit: {text}', { text: todo.text })}
            onPress={() => setEditedId(todo.id)}
          />
        }
        onPress={() => change(todo, { state: isDone ? 'open' : 'done' }).catch(tellFailure)}
      />
    );
  }

  return (
    <Screen title={t('My to-dos')} subtitle={t('Only you see them')}>
      <LiveList
        inCard
        live={live}
        rows={rows}
        header={
          <Stack gap="xs">
            <NewTodo />
            <Chips label={t('Show')} options={STATES} value={state} onChange={setState} />
          </Stack>
        }
        renderRow={renderTodo}
        empty={
          <BlankSlate
            icon={mdiFormatListChecks}
            tone="green"
            title={state === 'done' ? t('Nothing finished yet') : t('No to-dos')}
            message={t('Note what you mean to do, apart from your tasks.')}
          />
        }
      />
      {Boolean(edited) && (
        <TodoSheet todo={edited} onChange={change} onClose={() => setEditedId(null)} />
      )}
    </Screen>
  );
}
