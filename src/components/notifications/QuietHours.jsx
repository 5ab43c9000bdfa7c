import { mdiWeatherNight } from '@mdi/js';
import { t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Card from '../common/Card';
import DateInput from '../common/form/DateInput';
import Field from '../common/form/Field';
import Stack from '../common/Stack';
import SwitchRow from '../common/SwitchRow';
import Text from '../common/Text';

export default function QuietHours({ settings, onChange }) {
  const renderTime = (name, label) => (
    <Stack style={styles.time}>
      <Field label={label}>
        <DateInput
          mode="time"
          label={label}
          value={settings[name]}
          onChange={(time) => time && onChange({ [name]: time })}
        />
      </Field>
    </Stack>
  );

  return (
    <Card>
      <SwitchRow
        icon={mdiWeatherNight}
        tone="indigo"
        title={t('Quiet hours')}
        subtitle={t('Only urgent alerts come through')}
        value={settings.hasQuietHours}
        onChange={(hasQuietHours) => onChange({ hasQuietHours })}
      />
      {settings.hasQuietHours && (
        <Stack gap="sm" style={styles.times}>
          <Stack row wrap>
            {renderTime('quietFrom', t('From'))}
            {renderTime('quietUntil', t('Until'))}
          </Stack>
          <Text variant="caption" color="muted">
            {settings.quietFrom === settings.quietUntil
              ? t('Choose two different times.')
              : t('Every day, in the time zone {zone}.', {
                  zone: settings.timeZone.replaceAll('_', ' '),
                })}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { padding: space.lg },
  time: { flexGrow: 1, flexBasis: 140 },
});
