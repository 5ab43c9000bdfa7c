import { editOf, hasChanges } from '@muster/domain/edits';
import { useDispatch } from 'react-redux';
import { discard } from '../redux/outbox';
import { withPendingRows } from '../services/outbox/pendingRows';
import { useSend } from './useSend';

const hasFailed = ({ status }) => status === 'failed';

const creates = (item) => !item.merge;

/**
 * `useSend` for the record of a `useRecord` result. The input's `content` is what the record should
 * hold. If the record exists, `describe` also gets the `edit` that leads there. What is sent takes
 * the place of the failed items that it covers.
 */
export function useSaveRecord({ storedRows, pendingItems }) {
  const dispatch = useDispatch();
  const send = useSend();

  return async (describe, input) => {
    const underWay = pendingItems.filter((item) => !hasFailed(item));
    const [before] = withPendingRows(storedRows, underWay, { belongs: creates });
    const edit = before && editOf(before, input.content);
    if (!edit || hasChanges(edit)) await send(describe, { ...input, edit });

    const isCovered = (item) =>
      creates(item) || Object.keys(item.fields).some((name) => name in input.content);
    for (const { id } of pendingItems.filter(hasFailed).filter(isCovered)) dispatch(discard(id));
  };
}
