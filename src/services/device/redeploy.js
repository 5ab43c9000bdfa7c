import { logWarning } from '../../utils/log';
import { loadNewerBuild } from './update';

/** For a bundle that did not load. A deploy takes the old ones away, and then only a reload helps. */
export async function reloadIfRedeployed(error) {
  await loadNewerBuild().catch(logWarning);
  throw error;
}
