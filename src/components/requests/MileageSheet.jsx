import { formatMoney } from '@muster/domain/money';
import { formatMileage, mileageFor } from '@muster/domain/requests/expenses';
import { t } from '@muster/domain/words';
import { useCompany } from '../../hooks/directory/usePeople';
import { useDates } from '../../hooks/useDates';
import { useLive } from '../../hooks/useLive';
import { routesQuery } from '../../redux/attendance/queries';
import { APP_LOOKS } from '../attendance/appLooks';
import BlankSlate from '../common/BlankSlate';
import ListRow from '../common/ListRow';
import LiveList from '../common/LiveList';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

export default function MileageSheet({ takenIds, onPick, onClose }) {
  const { formatMoment } = useDates();
  const company = useCompany();
  const live = useLive(routesQuery);
  const rows = live.rows.filter(
    (route) => !takenIds.includes(route.id) && mileageFor(route, company).amount > 0,
  );

  function renderRoute(route) {
    const { mileage, amount } = mileageFor(route, company);
    return (
      <ListRow
        {...APP_LOOKS.routes}
        title={formatMileage(mileage)}
        subtitle={formatMoment(route.startedAt)}
        trailing={<Text variant="label">{formatMoney(amount, company.currency)}</Text>}
        onPress={() => {
          onClose();
          onPick(route);
        }}
      />
    );
  }

  return (
    <Sheet tall title={t('Choose a recorded route')} onClose={onClose}>
      <LiveList
        live={live}
        rows={rows}
        renderRow={renderRoute}
        empty={
          <BlankSlate
            {...APP_LOOKS.routes}
            title={t('No routes yet')}
            message={t('Turn on Track in Check-in to record one.')}
          />
        }
      />
    </Sheet>
  );
}
