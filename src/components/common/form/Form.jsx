import { mdiHistory } from '@mdi/js';
import Banner from '../Banner';
import Button from '../Button';

/** The fields of a `useSchemaForm`, between the notice of a restored draft and the submit button. */
export default function Form({ form, submitLabel, children, ...button }) {
  return (
    <>
      {form.isRestored && (
        <Banner
          tone="blue"
          icon={mdiHistory}
          message="Your unsaved changes were restored."
          action={{ label: 'Discard them', onPress: form.discardDraft }}
        />
      )}
      {children}
      <Banner message={form.failure} />
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} {...button} />
    </>
  );
}
