import { formatDate } from '@muster/domain/calendar';
import { t } from '@muster/domain/words';
import CannotCome from '../../components/cover/CannotCome';
import { APP_LOOK } from '../../components/cover/coverLook';
import CoverNews from '../../components/cover/CoverNews';
import CoverWishes from '../../components/cover/CoverWishes';
import { useCoverNeeds } from '../../hooks/cover/useComing';
import CoverScreen from './CoverScreen';
import OfferScreen from './OfferScreen';

export default {
  order: 3,
  screens: { Cover: CoverScreen, Offer: OfferScreen },
  useNeeds: useCoverNeeds,
  unsent: {
    sickCalls: ({ fields }) => ({
      ...APP_LOOK,
      title: t('Sick call'),
      subject: formatDate(fields.date),
    }),
  },
  shiftCover: { CannotCome, CoverNews, CoverWishes },
};
