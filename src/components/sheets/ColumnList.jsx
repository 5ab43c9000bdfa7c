import { t } from '@muster/domain/words';
import { useState } from 'react';
import { optionsOf } from '../../utils/options';
import List from '../common/List';
import ListRow from '../common/ListRow';
import OptionSheet from '../common/OptionSheet';
import StatusPill from '../common/StatusPill';

/** A sheet's columns, each with the field that it is read as. */
export default function ColumnList({ layout, header, sheetImport: { preview, isReading, remap } }) {
  const [remapping, setRemapping] = useState(null);
  const options = [{ value: null, label: t('Not imported') }, ...optionsOf(layout.fields)];

  const renderColumn = (column) => (
    <ListRow
      title={column.header}
      subtitle={column.example}
      trailing={
        <StatusPill
          label={options.find(({ value }) => value === column.field).label}
          tone={column.field ? 'brand' : 'slate'}
        />
      }
      disabled={isReading}
      onPress={() => setRemapping(column)}
    />
  );

  return (
    <>
      <List
        inCard
        rows={preview.columns.map((column, index) => ({ ...column, index, id: String(index) }))}
        header={header}
        renderRow={renderColumn}
      />
      {remapping !== null && (
        <OptionSheet
          title={remapping.header}
          options={options}
          value={remapping.field}
          onPick={(field) => {
            setRemapping(null);
            remap(remapping.index, field);
          }}
          onClose={() => setRemapping(null)}
        />
      )}
    </>
  );
}
