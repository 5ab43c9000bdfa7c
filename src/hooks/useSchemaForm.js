import { joiResolver } from '@hookform/resolvers/joi';
import { VALIDATION_OPTIONS } from '@muster/domain/validationOptions';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { saveDraft, selectDraft } from '../redux/drafts';
import { deviceRegion } from '../services/device/region';
import { explain, showError } from '../utils/toast';

/**
 * react-hook-form with a domain schema. It adds `submit`, `isSubmitting` and `failure`, the message
 * of a failed submit that belongs to no field. With `draftKey`, what is typed is kept until it is sent.
 * The sign-in forms pass no schema and leave it to the server, which keeps joi out of the first bundle.
 */
export function useSchemaForm({ schema, context, defaults, draftKey, onSubmit }) {
  const store = useStore();
  const [failure, setFailure] = useState(null);
  const isBusy = useRef(false);
  const form = useForm({
    resolver: schema && joiResolver(schema, VALIDATION_OPTIONS),
    context: { locale: deviceRegion().locale, ...context },
    defaultValues: { ...defaults, ...selectDraft(store.getState(), draftKey) },
  });

  const { subscribe } = form;
  useEffect(() => {
    if (!draftKey) return;
    // A copy, since the store freezes what it holds.
    const callback = ({ values, name }) =>
      name && store.dispatch(saveDraft(draftKey, structuredClone(values))).catch(showError);
    return subscribe({ formState: { values: true }, callback });
  }, [draftKey, store, subscribe]);

  async function submitValid(values) {
    try {
      await onSubmit(values);
      if (draftKey) await store.dispatch(saveDraft(draftKey, null));
    } catch (error) {
      if (error.field in values)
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
      await form.handleSubmit(submitValid)();
    } finally {
      isBusy.current = false;
    }
  }

  return { ...form, submit, failure, isSubmitting: form.formState.isSubmitting };
}
