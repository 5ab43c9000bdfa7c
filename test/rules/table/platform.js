import { serverOnly } from '../support/rows.js';

export default [serverOnly('/rateLimits/{uid}'), serverOnly('/jobs/{uid}')];
