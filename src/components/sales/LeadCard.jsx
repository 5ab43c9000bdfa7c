import { nameOf } from '@muster/domain/directory/names';
import { formatMoney } from '@muster/domain/money';
import { isOpenLead, partyNameOf } from '@muster/domain/sales/kinds';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useMe, useMember } from '../../hooks/directory/usePeople';
import { useRouter } from '../../hooks/useRouter';
import { makeStyles, radius, space } from '../../theme';
import Avatar from '../common/Avatar';
import { Draggable } from '../common/dragging';
import RecordPill from '../common/RecordPill';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { stepPill } from './salesLook';

const STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** Its owner can drag it, or `onStep` it sideways by the arrow keys. `takeFocus(lead)` says whether it has just come that way. */
export default function LeadCard({ lead, today, takeFocus, onStep }) {
  const styles = useStyles();
  const router = useRouter();
  const card = useRef(null);
  const owner = useMember(lead.ownerId);
  const isOwn = useMe() === owner;
  const mayMove = isOwn && lead.stage !== 'converted' && lead.outbox?.status !== 'failed';
  const detail = isOpenLead(lead) ? lead.nextStep : lead.stage === 'lost' && lead.lostReason;

  useEffect(() => {
    if (takeFocus(lead)) card.current.focus();
  }, [takeFocus, lead]);

  return (
    <View style={styles.gap}>
      <Draggable value={mayMove && lead}>
        <Touchable
          ref={card}
          onPress={() => router.open('Lead', { id: lead.id })}
          onKeyDown={({ key, altKey }) =>
            mayMove && !altKey && key in STEPS && onStep(lead, STEPS[key])
          }
          style={styles.card}
        >
          <Stack row gap="sm" style={styles.head}>
            <Stack grow gap={null}>
              <Text variant="label" numberOfLines={2}>
                {partyNameOf(lead)}
              </Text>
              {[lead.company && lead.name, detail].filter(Boolean).map((line, index) => (
                <Text key={index} variant="caption" color="muted" numberOfLines={1}>
                  {line}
                </Text>
              ))}
            </Stack>
            {!isOwn && (
              <View role="img" aria-label={nameOf(owner)}>
                <Avatar member={owner} size={30} />
              </View>
            )}
          </Stack>
          <Stack row wrap gap="xs" style={styles.foot}>
            {Boolean(lead.amount) && (
              <Text variant="label">{formatMoney(lead.amount, lead.currency)}</Text>
            )}
            <RecordPill record={lead} status={isOpenLead(lead) && stepPill(lead, today)} />
          </Stack>
        </Touchable>
      </Draggable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  gap: { paddingBottom: space.sm },
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  head: { alignItems: 'flex-start' },
  foot: { justifyContent: 'space-between' },
}));
