import { useState } from 'react';

/** A set of checked or unfolded rows: `[ids, toggle, setIds]`. */
export function useToggledIds() {
  const [ids, setIds] = useState([]);
  const toggle = (id) =>
    setIds((current) =>
      current.includes(id) ? current.filter((other) => other !== id) : [...current, id],
    );
  return [ids, toggle, setIds];
}
