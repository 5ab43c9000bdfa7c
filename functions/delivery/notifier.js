import { postToGateway } from './gateway.js';

export const Notifier = {
  /** A push that is tried again keeps its `id`, so that the gateway can drop a repeat. */
  send: (memberId, title, body, data, { devices = [], id } = {}) =>
    postToGateway('push', { memberId, devices, title, body, data }, id),
};
