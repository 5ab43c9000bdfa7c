import { onRequest } from 'firebase-functions/https';
import { declareArea } from '../platform/areas.js';
import { answerByLink } from './answer.js';
import { sendLinksOfNotice } from './send.js';

export const answer = onRequest({ invoker: 'public' }, answerByLink);

declareArea({ onLinkedNotice: sendLinksOfNotice });
