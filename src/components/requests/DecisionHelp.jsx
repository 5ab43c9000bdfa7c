import { mdiAccountCheckOutline, mdiScaleBalance } from '@mdi/js';
import { formatMoney } from '@muster/domain/money';
import { formatSpan } from '@muster/domain/spans';
import { t } from '@muster/domain/words';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import PersonRow from '../common/PersonRow';
import Section from '../common/Section';
import SkeletonRows from '../common/SkeletonRows';
import { APP_LOOKS } from './appLooks';

const MOST_LISTED = 8;

function rowsOf({ claims, balances = [], alsoAway }, currency) {
  const earlier = claims && claims.approved + claims.rejected;
  const more = alsoAway?.length - MOST_LISTED;
  return [
    earlier === 0 && {
      ...APP_LOOKS.expense,
      title: t('No other claim in {year}', { year: String(claims.year) }),
    },
    earlier > 0 && {
      ...APP_LOOKS.expense,
      title: t('{amount} approved in {year}', {
        amount: formatMoney(claims.total, currency),
        year: String(claims.year),
      }),
      subtitle: t('Other claims: {approved, number} approved, {rejected, number} rejected', claims),
    },
    ...balances.map(({ year, left }) => ({
      icon: mdiScaleBalance,
      tone: left < 0 ? 'red' : 'violet',
      title: t('{left, plural, one {# day} other {# days}} left for {year} after this', {
        left,
        year: String(year),
      }),
    })),
    alsoAway?.length === 0 && {
      icon: mdiAccountCheckOutline,
      tone: 'green',
      title: t('Nobody else in the team is away then'),
    },
    ...(alsoAway ?? []).slice(0, MOST_LISTED).map((absence) => ({
      memberId: absence.memberId,
      subtitle: t('Also away: {dates}', { dates: formatSpan(absence) }),
    })),
    more > 0 && {
      title: t('{count, plural, one {# more is} other {# more are}} away', { count: more }),
    },
  ].filter(Boolean);
}

/** `background` is what `useFetched` has of the request's. */
export default function DecisionHelp({ background: { value, failure, retry }, currency }) {
  return (
    <Section title={t('To help you decide')}>
      <Banner tone="amber" message={failure} action={{ label: t('Retry'), onPress: retry }} />
      {!failure && (
        <Card>
          {value ? (
            rowsOf(value, currency).map((row, index) => {
              const Row = row.memberId ? PersonRow : ListRow;
              return <Row key={index} subtitleLines={2} {...row} />;
            })
          ) : (
            <SkeletonRows count={1} />
          )}
        </Card>
      )}
    </Section>
  );
}
