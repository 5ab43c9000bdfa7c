import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import DateField from '../common/form/DateField';
import FieldPair from '../common/form/FieldPair';

export default function DateRangeFields({ form }) {
  const { control, getValues, setValue } = form;
  const startDate = useWatch({ control, name: 'fields.startDate' });

  useEffect(() => {
    if (getValues('fields.endDate') < startDate) setValue('fields.endDate', startDate);
  }, [startDate, getValues, setValue]);

  return (
    <FieldPair>
      <DateField form={form} name="fields.startDate" label="First day" />
      <DateField form={form} name="fields.endDate" label="Last day" />
    </FieldPair>
  );
}
