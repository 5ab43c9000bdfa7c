import { FORMAT } from '@muster/domain/format';
import { MEMBERS, serverOnly } from '../support/rows.js';

const ANYONE = [...MEMBERS, 'outsider', 'stranger', 'signedOut', 'removed'];

const formatRow = (path, get) => ({ name: path, path, fields: {}, isMissing: true, get });

export default [
  serverOnly('/rateLimits/{uid}'),
  serverOnly('/jobs/{uid}'),
  serverOnly('/migrations/{uid}'),
  formatRow(`/currentFormat/${FORMAT}`, ANYONE),
  formatRow(`/currentFormat/${FORMAT - 1}`, []),
  formatRow(`/currentFormat/${FORMAT + 1}`, []),
  formatRow(`/pastFormats/${FORMAT - 1}`, ANYONE),
  formatRow(`/pastFormats/${FORMAT}`, []),
];
