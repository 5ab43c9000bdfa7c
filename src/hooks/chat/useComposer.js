import { mentionFields, mentionsIn, mentionsOf } from '@muster/domain/chat/mentions';
import { LIMITS } from '@muster/domain/limits';
import { describeMedia } from '@muster/domain/media/reference';
import { useEffect, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { handOverDrafts, saveDraft, selectDraft } from '../../redux/drafts';
import { messageEdit, outgoingMessage } from '../../services/chat/outgoing';
import { forgetMedia } from '../../services/media/local';
import { logWarning } from '../../utils/log';
import { tellFailure } from '../../utils/feedback';
import { useMe, useMembersById } from '../directory/usePeople';
import { useAttach } from '../media/useAttach';
import { useDraft } from '../useDraft';
import { useSend } from '../useSend';
import { useMessage } from './useMessage';

const MOST_ATTACHMENTS = 20;

/**
 * The drafts that make up a chat's composer. `edit` holds `{ message, text }`, and `picks` the mentions
 * that were picked from the list.
 */
export const composerKeys = (conversationId) => ({
  text: `chat/${conversationId}`,
  attachments: `chat-attachments/${conversationId}`,
  replyToId: `chat-reply/${conversationId}`,
  edit: `chat-edit/${conversationId}`,
  picks: `chat-picks/${conversationId}`,
});

function useMentionable({ type, memberIds }) {
  const me = useMe();
  const membersById = useMembersById();
  return useMemo(() => {
    const others = type === 'direct' ? [] : memberIds.filter((id) => id !== me.id);
    return others.map((id) => membersById.get(id)).filter((member) => member?.active);
  }, [type, memberIds, membersById, me.id]);
}

const lengthIfTooLong = ({ length }) => (length > LIMITS.textLength ? length : null);

/**
 * What is being written in a chat. An edit sets the draft aside, and gives it back afterwards. The text
 * comes as `selectText` and `readText()`, so that a key redraws only what shows it.
 */
export function useComposer(conversation) {
  const store = useStore();
  const send = useSend();
  const keys = composerKeys(conversation.id);
  const [attachments = [], storeAttachments] = useDraft(keys.attachments);
  const [replyToId = null, setReplyToId] = useDraft(keys.replyToId);
  const [edit = null, setEdit] = useDraft(keys.edit);
  const mentionable = useMentionable(conversation);

  const isEditOver = useMessage(conversation.id, edit?.message.id).row?.recalled;
  useEffect(() => {
    if (isEditOver) setEdit(null);
  }, [isEditOver, setEdit]);

  const readAttachments = () => selectDraft(store.getState(), keys.attachments) ?? [];
  const setAttachments = (urls) => storeAttachments(urls.length > 0 ? urls : null);
  const [attach, isAttaching] = useAttach({
    most: MOST_ATTACHMENTS,
    read: readAttachments,
    write: setAttachments,
  });

  const selectText = (state) =>
    selectDraft(state, keys.edit)?.text ?? selectDraft(state, keys.text) ?? '';
  const readText = () => selectText(store.getState());
  const keep = (key, value) => store.dispatch(saveDraft(key, value)).catch(tellFailure);
  const readPicks = () => selectDraft(store.getState(), keys.picks) ?? [];

  function dropErasedPicks() {
    const texts = `${readText()} ${selectDraft(store.getState(), keys.text)}`;
    const kept = readPicks().filter(({ name }) => texts.includes(`@${name}`));
    if (kept.length < readPicks().length) keep(keys.picks, kept.length > 0 ? kept : null);
  }

  function setText(text) {
    if (edit) setEdit({ ...edit, text });
    else keep(keys.text, text);
    dropErasedPicks();
  }

  const hasWords = useSelector((state) => selectText(state).trim() !== '');
  const excessiveLength = useSelector((state) => lengthIfTooLong(selectText(state).trim()));
  const hasMedia = edit ? edit.message.kind !== 'text' : attachments.length > 0;

  const sendContent = (content) =>
    send(outgoingMessage, { conversationId: conversation.id, content });
  const handOver = (...args) => store.dispatch(handOverDrafts(...args));

  function beforeNewText(key, draft) {
    const typedSince = key === keys.text && selectDraft(store.getState(), key);
    return typedSince ? `${draft}\n${typedSince}` : draft;
  }

  async function sendNew(words) {
    const [first = null, ...rest] = attachments;
    const sendFirst = () => sendContent({ ...words, replyToId, mediaUrl: first });
    const outcomes = await handOver([keys.attachments], () =>
      Promise.allSettled([
        handOver([keys.text, keys.replyToId], sendFirst, beforeNewText),
        ...rest.map((mediaUrl) => sendContent({ mediaUrl })),
      ]),
    );

    const failures = outcomes.map(({ reason }) => reason);
    const refused = attachments.filter((url, index) => failures[index]);
    if (refused.length > 0) await setAttachments(refused);
    if (failures.some(Boolean)) throw failures.find(Boolean);
  }

  const saveEdit = (words) =>
    words.body === edit.message.body
      ? setEdit(null)
      : handOver([keys.edit], () => send(messageEdit, { message: edit.message, ...words }));

  async function submit() {
    const body = readText().trim();
    const picks = [...(edit ? mentionsOf(edit.message) : []), ...readPicks()];
    const words = { body, ...mentionFields(mentionsIn(body, mentionable, picks)) };
    await (edit ? saveEdit : sendNew)(words);
    dropErasedPicks();
  }

  return {
    selectText,
    readText,
    setText,
    hasWords,
    isEditing: edit !== null,
    /** The message that is being edited or answered. */
    subjectId: edit?.message.id ?? replyToId,
    dropSubject: () => (edit ? setEdit(null) : setReplyToId(null)),
    attachments: edit ? [] : attachments,
    room: MOST_ATTACHMENTS - attachments.length,
    attach,
    isAttaching,
    detach(url) {
      setAttachments(attachments.filter((other) => other !== url));
      forgetMedia(describeMedia(url).id).catch(logWarning);
    },
    mentionable,
    pick: (mention) => keep(keys.picks, [...readPicks(), mention]),
    excessiveLength,
    isBlank: !edit && !hasWords && !hasMedia && !isAttaching,
    canSend: (hasWords || hasMedia) && excessiveLength === null && !isAttaching,
    submit,
    keepClip: (url) => setAttachments([...readAttachments(), url]),
    sendClip: (mediaUrl) => Promise.all([sendContent({ mediaUrl, replyToId }), setReplyToId(null)]),
  };
}
