import { describeMedia } from '@muster/domain/media/reference';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { fetchMedia } from '../media/store.js';

// Twice the longest recording. Only the app holds a recording to its length, and the rules cannot.
const MOST_CLIP_BYTES = 4_000_000;

/** The voice clip that a send's calls play, as the gateway takes it, if it has one. */
export async function fetchClip(company, { mediaUrl, conversationId, messageId }) {
  if (!mediaUrl) return undefined;
  if (describeMedia(mediaUrl).size > MOST_CLIP_BYTES)
    throw new Refusal(t('This voice clip is too long to play in a call.'));
  const messages = company.collection('conversations').doc(conversationId).collection('messages');
  const { bytes, mimeType } = await fetchMedia(company, mediaUrl, messages.doc(messageId));
  return { mimeType, base64: bytes.toString('base64') };
}
