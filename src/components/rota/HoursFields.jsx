import { t } from '@muster/domain/words';
import DateField from '../common/form/DateField';
import FieldPair from '../common/form/FieldPair';
import TextField from '../common/form/TextField';

export default function HoursFields({ form }) {
  return (
    <>
      <FieldPair>
        <DateField form={form} name="start" label={t('noun|Start')} mode="time" />
        <DateField
          form={form}
          name="end"
          label={t('noun|End')}
          mode="time"
          hint={t('An earlier time means the next day.')}
        />
      </FieldPair>
      <TextField
        form={form}
        name="breakMinutes"
        label={t('Unpaid break, in minutes')}
        inputMode="numeric"
      />
    </>
  );
}
