import { useDispatch } from 'react-redux';
import { discard } from '../redux/outbox';
import { useSend } from './useSend';

/** `useSend` for a form that may be mending `row`: what it sends takes the place of the row's failed item. */
export function useSendOver(row) {
  const dispatch = useDispatch();
  const send = useSend();

  return async (describe, input) => {
    await send(describe, input);
    if (row?.outbox?.status === 'failed') dispatch(discard(row.outbox.id));
  };
}
