import { isLive } from '@muster/domain/cover/cover';
import { say, t } from '@muster/domain/words';
import { useState } from 'react';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import ListRow from '../../components/common/ListRow';
import PersonRow from '../../components/common/PersonRow';
import RecordScreen from '../../components/common/RecordScreen';
import Stack from '../../components/common/Stack';
import StatusPill from '../../components/common/StatusPill';
import Text from '../../components/common/Text';
import Timeline from '../../components/common/Timeline';
import { coverPill, STEP_PHRASES } from '../../components/cover/coverLook';
import { WishRow } from '../../components/cover/CoverWishes';
import { shiftRow } from '../../components/rota/shiftLook';
import { useCompany, useMe } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useDates } from '../../hooks/useDates';
import { useRecord } from '../../hooks/useRecord';
import { useRouter } from '../../hooks/useRouter';
import { decideCover, takeOverCover } from '../../services/cover/cover';

const withComment = ({ problem, byLink, ...step }) => ({
  ...step,
  comment: problem
    ? t('Not sent: {reason}', { reason: say(problem) })
    : byLink && t('Given by link'),
});

export default function CoverScreen({ coverId }) {
  const router = useRouter();
  const [me, company] = [useMe(), useCompany()];
  const { formatMoment } = useDates();
  const live = useRecord('covers', coverId);
  const { date, workplaceId, takerId } = live.row ?? {};
  const [isTakingOver, setIsTakingOver] = useState(false);
  const [decide, isDeciding] = useAction((isApproved) =>
    decideCover({ coverId, takerId, isApproved }),
  );

  return (
    <RecordScreen title={t('Cover for a shift')} live={live}>
      {(cover) => (
        <Columns
          second={<Timeline history={cover.history.map(withComment)} phrases={STEP_PHRASES} />}
        >
          <Card>
            <ListRow
              {...shiftRow(cover, company)}
              trailing={<StatusPill {...coverPill(cover)} />}
            />
            <PersonRow memberId={cover.absentId} subtitle={t('Cannot come')} />
            {Boolean(takerId) && <PersonRow memberId={takerId} subtitle={t('Said yes')} />}
          </Card>
          {isLive(cover) && !cover.isAlerted && (
            <Text color="muted">
              {t('The lead is alerted if it is still open then: {moment}', {
                moment: formatMoment(cover.alertAt),
              })}
            </Text>
          )}
          {cover.status === 'waiting' && (
            <Stack row>
              <Button
                grow
                variant="outlined"
                tone="red"
                label={t('Reject')}
                disabled={isDeciding}
                onPress={() => decide(false)}
              />
              <Button
                grow
                label={t('Approve')}
                disabled={isDeciding}
                onPress={() => decide(true)}
              />
            </Stack>
          )}
          <Stack row>
            {isLive(cover) && (
              <Button
                grow
                variant="outlined"
                label={t('Take over')}
                onPress={() => setIsTakingOver(true)}
              />
            )}
            <Button
              grow
              variant="outlined"
              label={t('Open the rota')}
              onPress={() => router.open('Rota', { date, workplaceId })}
            />
          </Stack>
          {cover.status === 'asking' && cover.leadId === me.id && (
            <Card>
              <WishRow name="approvesCover" />
            </Card>
          )}
          {isTakingOver && (
            <ConfirmSheet
              tone="brand"
              title={t('Find cover yourself?')}
              message={t(
                'The offers are withdrawn, and you get no alert. The shift stays open in the rota.',
              )}
              confirmLabel={t('Take over')}
              onConfirm={() => takeOverCover(coverId)}
              onClose={() => setIsTakingOver(false)}
            />
          )}
        </Columns>
      )}
    </RecordScreen>
  );
}
