import { useDeclared } from '../../hooks/useDeclared';
import { useKeyboardAssist } from '../../hooks/useKeyboardAssist';
import { useLive } from '../../hooks/useLive';
import { departmentsQuery } from '../../redux/directory/queries';

/** What runs, or shows above the panes, whichever screen is open. */
export default function BackgroundScreen() {
  useKeyboardAssist();
  // So that the directory has its tree offline, even if it was never opened.
  useLive(departmentsQuery);

  return useDeclared('Background').map((Part, index) => <Part key={index} />);
}
