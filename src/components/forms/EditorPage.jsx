import { t } from '@muster/domain/words';
import Columns from '../common/Columns';
import Form from '../common/form/Form';
import { LayoutContext } from '../common/layout';
import Page from '../common/Page';
import FormEditor from './FormEditor';
import FormPreview from './FormPreview';

/** A form whose `questions` are edited beside their preview. `children` are its other fields. */
export default function EditorPage({ form, children }) {
  return (
    <Page>
      <Columns second={<FormPreview form={form} name="questions" />}>
        <LayoutContext value="narrow">
          <Form form={form} submitLabel={t('Save')}>
            {children}
            <FormEditor form={form} name="questions" />
          </Form>
        </LayoutContext>
      </Columns>
    </Page>
  );
}
