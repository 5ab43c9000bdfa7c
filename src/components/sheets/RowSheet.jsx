import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Field from '../common/form/Field';
import Input from '../common/Input';
import ScrollSheet from '../common/ScrollSheet';
import Stack from '../common/Stack';
import { titleOfLine } from './previewLines';

/** One row's cells to mend, the bad ones first. The file itself stays as it is. */
export default function RowSheet({ line, layout, sheetImport, onClose }) {
  const { sheet, preview, mend, undo, toggleSkip } = sheetImport;
  const { row, problems } = line;
  const [texts, setTexts] = useState(line.cells);
  const cells = Object.entries(texts)
    .map(([column, text]) => {
      const { field } = preview.columns[column];
      const error = problems.find((problem) => problem.field === field);
      return { row, column, text, error, label: say(layout.fields[field].label) };
    })
    .sort((a, b) => !a.error - !b.error);
  const ofWholeRow = problems.filter((problem) => !cells.some(({ error }) => error === problem));

  const closeAnd = (step) => () => {
    onClose();
    step(row);
  };
  const save = closeAnd(() => mend(cells));

  return (
    <ScrollSheet
      title={titleOfLine(line)}
      onClose={onClose}
      footer={
        <Stack row>
          <Button
            grow
            variant="outlined"
            label={sheet.skippedRows?.includes(row) ? t('Include this row') : t('Skip this row')}
            onPress={closeAnd(toggleSkip)}
          />
          <Button grow label={t('Save')} onPress={save} />
        </Stack>
      }
    >
      <Banner message={ofWholeRow.map(({ message }) => message).join(' ')} />
      <Banner
        tone="blue"
        message={sheet.edits?.[row] && t('This row differs from the file.')}
        action={{ label: t('Undo'), onPress: closeAnd(undo) }}
      />
      {cells.map(({ column, text, label, error }) => (
        <Field key={column} label={label} error={error}>
          <Input
            label={label}
            value={text}
            isInvalid={Boolean(error)}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={(typed) => setTexts({ ...texts, [column]: typed })}
            onSubmitEditing={save}
          />
        </Field>
      ))}
    </ScrollSheet>
  );
}
