import { mdiCheck, mdiContentPaste, mdiFileTableOutline, mdiTrayArrowUp } from '@mdi/js';
import { LIMITS } from '@muster/domain/limits';
import { t } from '@muster/domain/words';
import { useMemo } from 'react';
import { useSheetImport } from '../../hooks/sheets/useSheetImport';
import { useIsWide } from '../../hooks/useIsWide';
import Banner from '../common/Banner';
import BlankSlate from '../common/BlankSlate';
import Button from '../common/Button';
import Card from '../common/Card';
import Facts from '../common/Facts';
import IconTile from '../common/IconTile';
import Page from '../common/Page';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { describeCounts, ROW_KINDS } from './previewLines';
import SheetPreview from './SheetPreview';

function KeptSheet({ sheetImport: { kept, isReading, resume, discard } }) {
  return (
    <Card padded>
      <Stack gap="xs">
        <Text variant="heading">{kept.fileName}</Text>
        <Text variant="small" color="muted">
          {t('You have not finished this import. Your changes to it are kept on this device.')}
        </Text>
      </Stack>
      <Stack row wrap>
        <Button label={t('Continue')} isBusy={isReading} onPress={resume} />
        <Button variant="text" label={t('Discard them')} disabled={isReading} onPress={discard} />
      </Stack>
    </Card>
  );
}

function ChooseSheet({ title, facts, sheetImport }) {
  const { kept, failure, isReading, choose, paste } = sheetImport;
  const isWide = useIsWide();
  return (
    <Page>
      {Boolean(kept) && <KeptSheet sheetImport={sheetImport} />}
      <Card padded>
        <Stack row>
          <IconTile icon={mdiFileTableOutline} tone="green" size={52} />
          <Stack grow gap="xs">
            <Text variant="heading">{title}</Text>
            <Text variant="small" color="muted">
              {t(
                'Excel or CSV, up to {most, number} rows. You see every change before it is made.',
                { most: LIMITS.sheetRows },
              )}
            </Text>
          </Stack>
        </Stack>
        <Banner message={failure} />
        <Stack row={isWide}>
          <Button
            icon={mdiTrayArrowUp}
            label={t('Choose file')}
            isBusy={isReading}
            onPress={choose}
          />
          <Button
            variant="outlined"
            icon={mdiContentPaste}
            label={t('Paste cells')}
            disabled={isReading}
            onPress={paste}
          />
        </Stack>
      </Card>
      <Card padded>
        <Facts facts={facts} />
      </Card>
    </Page>
  );
}

function Outcome({ kinds, nextOf, sheetImport: { result, failure, isReading, change } }) {
  return (
    <Page>
      <Banner
        tone="amber"
        message={
          result.toMend > 0 &&
          t('{count, plural, one {# row was} other {# rows were}} left out.', {
            count: result.toMend,
          })
        }
        action={{ label: t('Mend them'), isBusy: isReading, onPress: () => change({}) }}
      />
      <Banner message={failure} />
      <BlankSlate
        icon={mdiCheck}
        tone="green"
        title={t('Import finished')}
        message={describeCounts(result, kinds)}
        action={nextOf(result)}
      />
    </Page>
  );
}

/**
 * The body of a screen that imports a sheet through the server's `importActions`, whose names are
 * `actions: { preview, apply }`. `facts` say what the sheet holds, and `nextOf(counts)` is the button at the end.
 * `ownKinds` are further kinds of change, as in ROW_KINDS, and `progress` is shown while it is applied.
 */
export default function SheetImport({ actions, layout, ownKinds, progress, nextOf, ...start }) {
  const sheetImport = useSheetImport(actions);
  const kinds = useMemo(() => ({ ...ROW_KINDS, ...ownKinds }), [ownKinds]);

  if (sheetImport.isImporting && progress) return progress;
  if (sheetImport.preview)
    return <SheetPreview layout={layout} kinds={kinds} sheetImport={sheetImport} />;
  if (sheetImport.result)
    return <Outcome kinds={kinds} nextOf={nextOf} sheetImport={sheetImport} />;
  return <ChooseSheet {...start} sheetImport={sheetImport} />;
}
