import { startTransition, useOptimistic } from 'react';
import SearchField from '../SearchField';

/** Shows each key at once, and hands it on for a later frame, since a screenful of rows is slow to draw. */
export default function TableSearchField({ value, onChangeText, ...props }) {
  const [typed, setTyped] = useOptimistic(value);
  const change = (text) =>
    startTransition(() => {
      setTyped(text);
      onChangeText(text);
    });
  return <SearchField {...props} value={typed} onChangeText={change} />;
}
