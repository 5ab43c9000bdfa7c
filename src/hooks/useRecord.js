import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { recordQuery, selectListedRecord } from '../redux/recordQuery';
import { useLive } from './useLive';

/** `useLive` for one record. Until the server answers, the list that it was opened from supplies it. */
export function useRecord(collection, id) {
  const listed = useSelector((state) => selectListedRecord(state, collection, id));
  const standIn = useMemo(() => listed && [listed], [listed]);
  return useLive(recordQuery, id ? { collection, id } : null, standIn);
}
