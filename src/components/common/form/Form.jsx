import { mdiHistory } from '@mdi/js';
import { t } from '@muster/domain/words';
import { use } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../../theme';
import Banner from '../Banner';
import Button from '../Button';
import { LayoutContext } from '../layout';
import Stack from '../Stack';

/** The fields of a `useSchemaForm`, between the notice of a restored draft and the submit button. */
export default function Form({ form, submitLabel, children, ...button }) {
  const styles = useStyles();
  const isSpread = use(LayoutContext) === 'page';
  return (
    <>
      {form.isRestored && (
        <Banner
          tone="blue"
          icon={mdiHistory}
          message={t('Your unsaved changes were restored.')}
          action={{ label: t('Discard them'), onPress: form.discardDraft }}
        />
      )}
      <LayoutContext value={isSpread ? 'form' : 'narrow'}>
        <Stack gap="lg" style={isSpread && styles.card}>
          {children}
        </Stack>
      </LayoutContext>
      <Banner message={form.failure} />
      <View style={isSpread && styles.submit}>
        <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} {...button} />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: space.xl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  submit: { alignSelf: 'flex-end', minWidth: 200, maxWidth: '100%' },
}));
