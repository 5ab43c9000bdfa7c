import { fromRoot } from '../../../scripts/paths.js';

/** Every id of a fixture's company and people holds it, so that each test can have a copy of its own. */
export const FIXTURE_TOKEN = 'fxtr';

/** A line each: `['madeAt', time]`, `['document', path, fields]`, `['key', key, text]` or `['file', key, file]`. */
export const fixtureFile = (format) => fromRoot('test/upgrade/fixtures', `format-${format}.jsonl`);
