import { groupBy } from '@muster/domain/groupBy';
import { ENCODINGS } from '@muster/domain/sheets/encodings';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import { useIsRoomy } from '../../hooks/useIsWide';
import { optionsOf } from '../../utils/options';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import OptionSheet from '../common/OptionSheet';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { describeCounts } from './previewLines';

const ENCODING_OPTIONS = optionsOf(ENCODINGS);
const SAMPLE_SIZE = 3;

/** For a file that does not say how its letters are stored. It shows some texts that depend on that. */
function EncodingChoice({ preview: { encoding, rows }, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const texts = rows.flatMap(({ cells }) => Object.values(cells));
  const sample = [...new Set(texts.filter((text) => /[^ -~]/.test(text)))].slice(0, SAMPLE_SIZE);

  return (
    <>
      <Banner
        tone="blue"
        message={t(
          'Read as {encoding} text: {sample}. If that looks wrong, choose another encoding.',
          {
            encoding: ENCODINGS[encoding].label,
            sample,
          },
        )}
        action={{ label: t('Encoding'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <OptionSheet
          title={t('Encoding')}
          options={ENCODING_OPTIONS}
          value={encoding}
          onPick={(chosen) => {
            setIsOpen(false);
            onChange({ encoding: chosen });
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const recordsOffered = ({ choices }) =>
  choices.filter(({ value }) => !['new', 'skip'].includes(value));

/** Buttons that each mend many rows in one way. */
function remediesOf({ preview: { columns, problems, questions }, mend, answer }, layout) {
  const emptiable = groupBy(
    problems.filter(({ canBeEmpty }) => canBeEmpty),
    ({ field }) => field,
  );
  const remedies = [...emptiable].map(([field, bad]) => {
    const column = columns.findIndex((each) => each.field === field);
    return {
      label: t('Go without “{field}” in {count, plural, one {# row} other {# rows}}', {
        field: say(layout.fields[field].label),
        count: bad.length,
      }),
      onPress: () => mend(bad.map(({ row }) => ({ row, column, text: '' }))),
    };
  });

  const likelySame = questions.filter((each) => !each.answer && recordsOffered(each).length === 1);
  const answers = likelySame.map((each) => [each.row, recordsOffered(each)[0].value]);
  const allSame = {
    label: t('All are the same people'),
    onPress: () => answer(Object.fromEntries(answers)),
  };
  return likelySame.length > 1 ? [...remedies, allSame] : remedies;
}

/** What an import would do in all, and its buttons. */
export default function PreviewSummary({ layout, kinds, sheetImport }) {
  const { sheet, preview, failure, isReading, isImporting, choose, change, start } = sheetImport;
  const { counts, changes, rows, encoding } = preview;
  const isRoomy = useIsRoomy();
  const remedies = remediesOf(sheetImport, layout);

  return (
    <Card padded>
      <Stack gap="lg" row={isRoomy}>
        <Stack gap="xs" grow={isRoomy}>
          <Text variant="heading">{sheet.fileName}</Text>
          <Text color="muted">{describeCounts(counts, kinds)}</Text>
        </Stack>
        <Stack row>
          <Button
            grow={!isRoomy}
            variant="outlined"
            label={t('Choose file')}
            disabled={isReading}
            onPress={choose}
          />
          <Button
            grow={!isRoomy}
            label={counts.toMend > 0 && changes.length > 0 ? t('Import the rest') : t('Import')}
            isBusy={isReading || isImporting}
            disabled={changes.length === 0}
            onPress={start}
          />
        </Stack>
      </Stack>
      {Boolean(encoding) && <EncodingChoice preview={preview} onChange={change} />}
      {counts.toMend > 0 && rows.length > 0 && (
        <Stack gap="xs">
          <Banner
            tone="amber"
            message={t(
              '{count, plural, one {# row is left out until you mend it. Open it} other {# rows are left out until you mend them. Open one}} to change its cells or skip it.',
              { count: counts.toMend },
            )}
          />
          <Stack row wrap gap="xs">
            {remedies.map((remedy) => (
              <Button key={remedy.label} variant="text" disabled={isReading} {...remedy} />
            ))}
          </Stack>
        </Stack>
      )}
      <Banner
        tone="green"
        message={changes.length + counts.toMend === 0 && t('Muster already matches this sheet.')}
      />
      <Banner message={failure} />
    </Card>
  );
}
