import { mdiCalendarOutline, mdiClockOutline } from '@mdi/js';
import { formatDateTitle, formatTime } from '@muster/domain/calendar';
import { currentLocale, t } from '@muster/domain/words';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Button from '../Button';
import Sheet from '../Sheet';
import PickerButton from './PickerButton';

const MODES = {
  date: {
    stored: 'yyyy-MM-dd',
    show: (date) => formatDateTitle(date, 'yMMMEd'),
    isoPrefix: '',
    icon: mdiCalendarOutline,
    display: 'inline',
  },
  time: {
    stored: 'HH:mm',
    show: formatTime,
    isoPrefix: '2000-01-01T',
    icon: mdiClockOutline,
    display: 'spinner',
  },
};

/** Android has a dialog of its own. On iOS the picker is a view, which goes in a sheet. */
export default function DateInput({ label, mode, value, isInvalid, onChange }) {
  const { stored, show, isoPrefix, icon, display } = MODES[mode];
  const [inSheet, setInSheet] = useState(null);
  const date = value ? parseISO(isoPrefix + value) : null;
  const choose = (chosen) => onChange(lightFormat(chosen, stored));

  function openPicker() {
    const start = date ?? new Date();
    if (Platform.OS === 'ios') return setInSheet(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      onValueChange: (_, chosen) => choose(chosen),
    });
  }

  function finish() {
    choose(inSheet);
    setInSheet(null);
  }

  return (
    <>
      <PickerButton
        label={label}
        value={date && show(value)}
        icon={icon}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {inSheet !== null && (
        <Sheet padded title={label} onClose={() => setInSheet(null)}>
          <DateTimePicker
            mode={mode}
            display={display}
            locale={currentLocale()}
            value={inSheet}
            onValueChange={(_, chosen) => setInSheet(chosen)}
            style={styles.picker}
          />
          <Button label={t('Done')} onPress={finish} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
