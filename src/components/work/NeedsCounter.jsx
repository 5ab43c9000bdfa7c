import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useNeeds } from '../../hooks/work/useNeeds';
import { needsCounted } from '../../redux/needs';

export default function NeedsCounter() {
  const dispatch = useDispatch();
  const total = useNeeds().count;

  useEffect(() => {
    dispatch(needsCounted(total));
    return () => dispatch(needsCounted(0));
  }, [dispatch, total]);

  return null;
}
