import { senderNameOf } from '@muster/domain/alerts/records';
import { isRollCall } from '@muster/domain/alerts/rollCall';
import { pathToMessage } from '@muster/domain/chat/threads';
import { nameOf } from '@muster/domain/directory/names';
import { say, t } from '@muster/domain/words';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMember } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { useRouter } from '../../hooks/useRouter';
import { receivedAlertsQuery } from '../../redux/alerts/queries';
import { makeStyles, radius, space } from '../../theme';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { CHANNEL_ICONS } from './channels';
import ConfirmButton from './ConfirmButton';
import RollCallAnswer from './RollCallAnswer';

const isShown = (alert) => alert.awaitsConfirmation || alert.outbox?.status === 'failed';

const urgencyOf = (alert) => (alert.answer ? -1 : Number(isRollCall(alert)));

/** Stays above every screen until the member has confirmed each alert. */
export default function AlertBanner() {
  const { formatMoment } = useDates();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const router = useRouter();
  const { rows, unlisted } = useLive(receivedAlertsQuery, { onlyUnconfirmed: true });
  const [alert, ...others] = rows.filter(isShown).sort((a, b) => urgencyOf(b) - urgencyOf(a));
  const sender = useMember(alert?.senderId);
  if (!alert) return null;

  const waiting = others.length + unlisted;
  const more = waiting > 0 ? ` · ${t('{count} more waiting', { count: waiting })}` : '';
  return (
    <View
      role="alert"
      aria-label={t('Urgent alert')}
      aria-live="assertive"
      style={[styles.card, { top }]}
    >
      <Stack row>
        <IconTile solid icon={CHANNEL_ICONS[alert.channel]} tone="red" />
        <View style={styles.words}>
          <Text variant="label" color="red" numberOfLines={2}>
            {isRollCall(alert)
              ? t('Roll-call from {name}', { name: nameOf(sender) })
              : t('Urgent from {name}', { name: senderNameOf(alert, sender) })}
          </Text>
          <Text variant="caption" color="muted">
            {formatMoment(alert.createdAt) + more}
          </Text>
        </View>
      </Stack>
      <ScrollView key={alert.id} tabIndex={0} persistentScrollbar>
        <Text>{say(alert.text)}</Text>
      </ScrollView>
      {isRollCall(alert) ? (
        <RollCallAnswer alert={alert} />
      ) : (
        <Stack row>
          <Button
            grow
            variant="outlined"
            tone="slate"
            label={alert.path ? t('See the shift') : t('Open chat')}
            onPress={() =>
              router.openPath(alert.path ?? pathToMessage({ ...alert, id: alert.messageId }))
            }
          />
          <ConfirmButton grow alert={alert} />
        </Stack>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, shadows }) => ({
  card: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    maxHeight: '75%',
    // Below the header, so that Back stays in reach.
    marginTop: 64 + space.sm,
    padding: space.lg,
    gap: space.md,
    borderWidth: 2,
    borderColor: tones.red.ink,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    ...shadows.high,
  },
  words: { flex: 1 },
}));
