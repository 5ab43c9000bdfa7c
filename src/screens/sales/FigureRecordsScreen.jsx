import { nameOf } from '@muster/domain/directory/names';
import { FIGURES } from '@muster/domain/sales/figures';
import { figureDatesSchema } from '@muster/domain/sales/schemas';
import { say, t } from '@muster/domain/words';
import BlankSlate from '../../components/common/BlankSlate';
import LiveList from '../../components/common/LiveList';
import Screen from '../../components/common/Screen';
import Unavailable from '../../components/common/Unavailable';
import { APP_LOOKS } from '../../components/sales/appLooks';
import SalesRow from '../../components/sales/SalesRow';
import { useCompany, useMember } from '../../hooks/directory/usePeople';
import { useLive } from '../../hooks/useLive';
import { figureRecordsQuery } from '../../redux/sales/queries';

function Records({ figure, ...params }) {
  const { collection } = FIGURES[figure];
  const live = useLive(figureRecordsQuery, { figure, ...params, timeZone: useCompany().timeZone });
  return (
    <LiveList
      inCard
      live={live}
      empty={<BlankSlate {...APP_LOOKS[collection]} title={t('Nothing found')} />}
      renderRow={(record) => <SalesRow collection={collection} record={record} />}
    />
  );
}

/** What one of a seller's figures is made of. */
export default function FigureRecordsScreen({ figure, ownerId, startDate, endDate, quietDate }) {
  const dates = { startDate, endDate, quietDate };
  const isKnown = Object.hasOwn(FIGURES, figure) && !figureDatesSchema.validate(dates).error;
  return (
    <Screen
      title={isKnown ? say(FIGURES[figure].label) : t('Sales')}
      subtitle={nameOf(useMember(ownerId))}
    >
      {isKnown ? <Records figure={figure} ownerId={ownerId} dates={dates} /> : <Unavailable />}
    </Screen>
  );
}
