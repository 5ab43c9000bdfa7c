import { t } from '@muster/domain/words';
import { useCallback } from 'react';
import { useFetched } from '../../hooks/useFetched';
import { fetchCorrectionPreview } from '../../services/attendance/attendance';
import Banner from '../common/Banner';
import SkeletonRows from '../common/SkeletonRows';
import DayComparison from './DayComparison';

export default function CorrectionPreview({ requestId }) {
  const { value, failure, retry } = useFetched(
    useCallback(() => fetchCorrectionPreview(requestId), [requestId]),
  );
  if (value) return <DayComparison {...value} />;
  if (!failure) return <SkeletonRows count={1} />;
  return (
    <Banner
      tone="amber"
      message={t('The day before and after cannot be shown. {failure}', { failure })}
      action={{ label: t('Retry'), onPress: retry }}
    />
  );
}
