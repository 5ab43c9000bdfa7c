import { templateFor } from '@muster/domain/reports/templates';
import { templatesQuery } from '../../redux/reports/queries';
import { useMyAudienceKeys } from '../directory/useAudience';
import { useCompany } from '../directory/usePeople';
import { useLive } from '../useLive';

/** The company's `templates`, and `mineFor(type)`. `awaited` is a `useLive` result until they are known. */
export function useTemplates() {
  const { hasReportTemplates: isNeeded = false } = useCompany();
  const live = useLive(templatesQuery, isNeeded ? {} : null);
  const keys = useMyAudienceKeys({ isNeeded });
  return {
    templates: live.rows,
    mineFor: (type) => templateFor(type, keys, live.rows),
    awaited: isNeeded && !live.isLoaded ? live : null,
  };
}
