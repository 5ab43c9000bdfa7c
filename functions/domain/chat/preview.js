// Apart from conversation.js, so that the app's first bundle holds no formatter.
import { withoutMarks } from '../formatting.js';
import { previewAsTyped } from './conversation.js';

/** What the Messages list, a quote and a push show of a message. */
export const previewOf = (message) =>
  previewAsTyped({ ...message, body: withoutMarks(message.body) });
