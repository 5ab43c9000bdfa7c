import { totalOf } from '@muster/domain/alerts/usage';
import { formatDateTitle, startOfMonth } from '@muster/domain/calendar';
import { formatCount } from '@muster/domain/text';
import { t } from '@muster/domain/words';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import Banner from '../../components/common/Banner';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import NotLoaded from '../../components/common/NotLoaded';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import { useLive } from '../../hooks/useLive';
import { alertUsageQuery, allowanceQuery } from '../../redux/alerts/queries';
import { radius } from '../../theme';

const formatMonth = (month) => formatDateTitle(startOfMonth(month), 'yMMMM');

const describeUsage = ({ call = 0, sms = 0 } = {}) =>
  t('{call, plural, one {# call} other {# calls}}, {sms, number} SMS', { call, sms });

function Usage({ allowance: { month, monthly, isServerLimitReached }, months }) {
  const current = months.find((usage) => usage.month === month);
  const earlier = months.filter((usage) => usage.month < month);
  const used = totalOf(current);
  const isUsedUp = used >= monthly;

  return (
    <Page>
      <Section title={formatMonth(month)}>
        <Card padded>
          <View>
            <Text variant="title">
              {t('{used, number} of {monthly, number} used', { used, monthly })}
            </Text>
            <Text variant="small" color="muted">
              {describeUsage(current)}
            </Text>
          </View>
          <View>
            <ProgressBar
              aria-label={t('Allowance used')}
              animatedValue={isUsedUp ? 1 : used / monthly}
              style={styles.bar}
            />
          </View>
          {isUsedUp && (
            <Banner
              message={t(
                'The allowance is used up. Until next month, alerts reach people only in Muster.',
              )}
            />
          )}
          {!isUsedUp && isServerLimitReached && (
            <Banner
              message={t(
                'The limit for all companies on this server is reached. Until next month, alerts reach people only in Muster.',
              )}
            />
          )}
          <Text variant="caption" color="muted">
            {t(
              'Each call or SMS counts once. The count starts again on the 1st, at midnight UTC. Whoever runs Muster for your company can raise the allowance.',
            )}
          </Text>
        </Card>
      </Section>
      {earlier.length > 0 && (
        <Section title={t('Earlier months')}>
          <Card>
            {earlier.map((usage) => (
              <ListRow
                key={usage.month}
                title={formatMonth(usage.month)}
                subtitle={describeUsage(usage)}
                trailing={<Text variant="label">{formatCount(totalOf(usage))}</Text>}
              />
            ))}
          </Card>
        </Section>
      )}
    </Page>
  );
}

export default function AlertUsageScreen() {
  const allowance = useLive(allowanceQuery);
  const usage = useLive(alertUsageQuery);
  return (
    <Screen title={t('Calls and SMS')}>
      {allowance.row && usage.isLoaded ? (
        <Usage allowance={allowance.row} months={usage.rows} />
      ) : (
        <NotLoaded live={allowance.row ? usage : allowance} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round } });
