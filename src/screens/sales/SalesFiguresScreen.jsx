import { figureDatesSchema } from '@muster/domain/sales/schemas';
import { t } from '@muster/domain/words';
import { useCallback, useState } from 'react';
import Banner from '../../components/common/Banner';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import FigureDates, { firstDates } from '../../components/sales/FigureDates';
import SellerFigures from '../../components/sales/SellerFigures';
import { useOwners } from '../../hooks/sales/useOwners';
import { useIsInView } from '../../hooks/useIsInView';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useNow';
import { useRouter } from '../../hooks/useRouter';
import { figuresQuery } from '../../redux/sales/queries';

export default function SalesFiguresScreen() {
  const router = useRouter();
  const today = useToday();
  const widest = useOwners().picker.options.at(-1);
  const [dates, setDates] = useState(() => firstDates(today));
  const isValid = !figureDatesSchema.validate(dates).error && dates.startDate <= dates.endDate;
  // They are asked for anew on coming back from a record, which may have changed.
  const live = useLive(
    figuresQuery,
    useIsInView() && isValid ? { whose: widest.value, dates } : null,
  );
  const open = useCallback(
    (ownerId, figure) => router.open('FigureRecords', { ownerId, figure, ...dates }),
    [router, dates],
  );

  return (
    <Screen title={t('Figures by person')} subtitle={widest.label}>
      <SellerFigures
        live={isValid ? live : { ...live, isLoaded: true }}
        header={
          <Stack>
            <FigureDates today={today} dates={dates} onChange={setDates} />
            <Banner
              message={!isValid && t('Choose a first day, and a last day that is not before it.')}
            />
          </Stack>
        }
        onOpen={open}
      />
    </Screen>
  );
}
