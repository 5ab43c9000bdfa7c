import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { send } from '../redux/outbox';

/** Returns `send(describe, input)`, which resolves once the item is safe in the outbox. */
export function useSend() {
  const dispatch = useDispatch();
  return useCallback((describe, input) => dispatch(send(describe, input)), [dispatch]);
}
