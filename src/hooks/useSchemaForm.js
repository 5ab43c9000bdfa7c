import { joiResolver } from '@hookform/resolvers/joi';
import { editOf } from '@muster/domain/edits';
import { inPlainWords, VALIDATION_OPTIONS } from '@muster/domain/validationOptions';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { saveDraft, selectDraft } from '../redux/drafts';
import { deviceRegion } from '../services/device/region';
import { trackFormEdit } from '../utils/formEdit';
import { explain, tellFailure } from '../utils/feedback';

const resolverOf =
  (schema, edit) =>
  (values, ...rest) =>
    joiResolver(inPlainWords(schema), VALIDATION_OPTIONS)(
      { ...values, ...edit.attemptIds() },
      ...rest,
    );

/**
 * react-hook-form with a domain schema, for a `Form`. It adds `submit`, `isSubmitting` and `failure`,
 * the message of a failed submit that belongs to no field.
 *
 * - `defaults`: the values of a new record.
 * - `stored`: those of the record that is edited, as it is now. Untouched fields follow them.
 * - `draftKey`: where the changes are kept until they are sent.
 * - `newIds()`: for a call that creates something. They join the values, and are the same only for a repeat.
 *
 * The sign-in forms pass no schema and leave it to the server, which keeps joi out of the first bundle.
 */
export function useSchemaForm({ schema, context, defaults, stored, draftKey, newIds, onSubmit }) {
  const store = useStore();
  const [edit] = useState(() =>
    trackFormEdit({ ...defaults, ...stored }, selectDraft(store.getState(), draftKey)),
  );
  const [isRestored, setIsRestored] = useState(edit.isRestored);
  const [failure, setFailure] = useState(null);
  const isBusy = useRef(false);
  const form = useForm({
    resolver: schema && resolverOf(schema, edit),
    context: { locale: deviceRegion().numberLocale, ...context },
    defaultValues: edit.startingValues,
  });
  const { getValues, subscribe } = form;

  const keepDraft = async () =>
    draftKey && store.dispatch(saveDraft(draftKey, edit.draftOf(getValues())));

  const onChange = useEffectEvent(({ name }) => name && keepDraft().catch(tellFailure));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (change) => onChange(change) }),
    [subscribe],
  );

  const followStored = useEffectEvent(() => {
    const { changes } = editOf(getValues(), edit.follow(getValues(), stored));
    for (const [name, value] of Object.entries(changes)) form.setValue(name, value);
  });
  const storedText = JSON.stringify(stored);
  useLayoutEffect(() => {
    if (storedText) followStored();
  }, [storedText]);

  async function submitValid(values) {
    try {
      if (stored) edit.refuseClash(getValues());
      if (newIds) await keepDraft();
      await onSubmit(values);
      edit.startAfresh(getValues());
      await keepDraft();
    } catch (error) {
      if (error.field in getValues())
        form.setError(error.field, { message: error.message }, { shouldFocus: true });
      else setFailure(explain(error));
    }
  }

  async function submit() {
    // A double tap arrives before the button can redraw as busy.
    if (isBusy.current) return;
    isBusy.current = true;
    setFailure(null);
    try {
      if (newIds) edit.beginAttempt(getValues(), newIds);
      await form.handleSubmit(submitValid)();
    } finally {
      isBusy.current = false;
    }
  }

  function discardDraft() {
    form.reset(edit.startAfresh());
    setIsRestored(false);
    keepDraft().catch(tellFailure);
  }

  const { isSubmitting } = form.formState;
  return { ...form, submit, failure, isSubmitting, isRestored, discardDraft };
}
