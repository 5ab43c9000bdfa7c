import { toggled } from '@muster/domain/lists';
import { useState } from 'react';

/** A set of checked or unfolded rows: `[ids, toggle, setIds]`. */
export function useToggledIds() {
  const [ids, setIds] = useState([]);
  const toggle = (id) => setIds((current) => toggled(current, id));
  return [ids, toggle, setIds];
}
