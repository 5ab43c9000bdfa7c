import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectScope } from '../../redux/session';
import { tellFailure } from '../../utils/feedback';

/**
 * `[attach, isBusy]`, where `attach(prepare, sources)` adds each source to a list of at most `most`
 * media URLs. One that fails says why, and holds up no other. `read()` gives the list as it is by then.
 */
export function useAttach({ most, read, write }) {
  const scope = useSelector(selectScope);
  const [running, setRunning] = useState(0);

  async function attach(prepare, sources) {
    setRunning((count) => count + 1);
    const room = most - read().length;
    if (sources.length > room)
      tellFailure(new Refusal(t('Only {most} can be added, so the rest were left out.', { most })));

    for (const source of sources.slice(0, room)) {
      await prepare(scope, source)
        .then((url) => write([...read(), url]))
        .catch(tellFailure);
    }
    setRunning((count) => count - 1);
  }

  return [attach, running > 0];
}
