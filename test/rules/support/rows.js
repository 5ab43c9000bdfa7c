export { COMPANY, NOW } from './world.js';

export const MEMBERS = ['owner', 'colleague', 'manager', 'admin'];

export const CLIENT_ID = '11111111-2222-4333-8444-555555555555';

/** A row for a document that no client may touch. */
export const serverOnly = (path) => ({ name: path, path, fields: { memberId: 'owner' } });
