import { postToGateway } from './gateway.js';

export const Notifier = {
  send: (memberId, title, body, data) => postToGateway('push', { memberId, title, body, data }),
};
