import { postToGateway } from './gateway.js';

export const Notifier = {
  /**
   * A push that is tried again keeps its `id`, so that the gateway can drop a repeat. `manner` says
   * how a phone shows it: `{ tag, channel, urgency, badge }`.
   */
  send: (memberId, title, body, data, { devices = [], id, ...manner } = {}) =>
    postToGateway('push', { memberId, devices, title, body, data, ...manner }, id),
};
