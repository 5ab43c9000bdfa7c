import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { saveDraft, selectDraft } from '../redux/drafts';
import { tellFailure } from '../utils/feedback';

/** Like `useState`, for a value that outlives the screen and a restart. */
export function useDraft(key) {
  const dispatch = useDispatch();
  const draft = useSelector((state) => selectDraft(state, key));
  const setDraft = useCallback(
    (value) => dispatch(saveDraft(key, value)).catch(tellFailure),
    [dispatch, key],
  );
  return [draft, setDraft];
}
