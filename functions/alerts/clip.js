import { fetchMedia } from '../media/store.js';

/** The voice clip that a send's calls play, as the gateway takes it, if it has one. */
export async function fetchClip(company, { mediaUrl, conversationId, messageId }) {
  if (!mediaUrl) return undefined;
  const messages = company.collection('conversations').doc(conversationId).collection('messages');
  const { bytes, mimeType } = await fetchMedia(company, mediaUrl, messages.doc(messageId));
  return { mimeType, base64: bytes.toString('base64') };
}
