import { mdiClockOutline, mdiMapMarkerOutline } from '@mdi/js';
import { isAnswerable, OFFER_OUTCOMES } from '@muster/domain/cover/cover';
import { workplaceNamed } from '@muster/domain/directory/workplaces';
import { inHours } from '@muster/domain/time';
import { say, t } from '@muster/domain/words';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import RecordScreen from '../../components/common/RecordScreen';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { shiftRow } from '../../components/rota/shiftLook';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecord';
import { answerOffer } from '../../services/cover/cover';

export default function OfferScreen({ coverId }) {
  const company = useCompany();
  const live = useRecord('shiftOffers', `${coverId}_${useMe().id}`);
  const [answer, isBusy] = useAction((isYes) => answerOffer({ coverId, isYes }));

  return (
    <RecordScreen title={t('Extra shift')} live={live}>
      {(offer) => (
        <>
          <Stack gap="xs" role="status">
            <Text variant="title">
              {say(OFFER_OUTCOMES[offer.status]) ?? t('Can you cover a shift?')}
            </Text>
            {isAnswerable(offer) && (
              <Text color="muted">{t('The first to say yes gets the shift.')}</Text>
            )}
          </Stack>
          <Card>
            <ListRow {...shiftRow(offer, company)} />
            <ListRow
              icon={mdiMapMarkerOutline}
              title={workplaceNamed(offer.workplaceId, company).officeName}
            />
            <ListRow
              icon={mdiClockOutline}
              tone="slate"
              title={t('{hours, number} h that week with it', { hours: inHours(offer.minutes) })}
              subtitle={t('No overtime')}
            />
          </Card>
          {isAnswerable(offer) && (
            <Button
              label={t('Yes, I will take it')}
              disabled={isBusy}
              onPress={() => answer(true)}
            />
          )}
          {offer.status === 'offered' && (
            <Button
              variant="outlined"
              label={t('No, I cannot')}
              disabled={isBusy}
              onPress={() => answer(false)}
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}
