import { addDays, shortDatesWords } from '@muster/domain/calendar';
import { say } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { useIsRoomy } from '../../hooks/useIsWide';
import Stepper from './Stepper';

/** Steps through weeks or periods, in a row of tools. `onChange` gets a date of the one before or after. */
export default function DatesStepper({ startDate, endDate, isLatest, onChange }) {
  return (
    <View style={useIsRoomy() ? styles.beside : styles.whole}>
      <Stepper
        label={say(shortDatesWords(startDate, endDate))}
        isLatest={isLatest}
        onStep={(step) => onChange(addDays(step > 0 ? endDate : startDate, step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ whole: { width: '100%' }, beside: { width: 272 } });
