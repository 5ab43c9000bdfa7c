import { mediaFieldsOf } from '@muster/domain/chat/conversation';
import { mentionFields, mentionsIn, mentionsOf } from '@muster/domain/chat/mentions';
import { LIMITS } from '@muster/domain/limits';
import { describeMedia } from '@muster/domain/media/reference';
import { useEffect, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { handOverDrafts, saveDraft, selectDraft } from '../../redux/drafts';
import { amend } from '../../redux/outbox';
import { messageEdit, outgoingMessage } from '../../services/chat/outgoing';
import { scheduledMessage } from '../../services/chat/scheduled';
import { forgetMedia } from '../../services/media/local';
import { logWarning } from '../../utils/log';
import { tellFailure } from '../../utils/feedback';
import { useMe, useMembersById } from '../directory/usePeople';
import { useAttach } from '../media/useAttach';
import { useDraft } from '../useDraft';
import { useSend } from '../useSend';
import { useMessage } from './useMessage';
import { useTellTyping } from './useTyping';

/**
 * The drafts that make up a room's composer. `edit` holds `{ message, text }`, `picks` the mentions that
 * were picked from the list, and `alsoInChat` whether a thread's reply goes to the chat too.
 */
export function composerKeys({ conversationId, threadId }) {
  const place = threadId ? `${conversationId}/${threadId}` : conversationId;
  return {
    text: `chat/${place}`,
    attachments: `chat-attachments/${place}`,
    replyToId: `chat-reply/${place}`,
    edit: `chat-edit/${place}`,
    picks: `chat-picks/${place}`,
    alsoInChat: `chat-also/${place}`,
  };
}

/** Attachments as the lists that each make one message: all the photos, and then every other by itself. */
function bundlesOf(urls) {
  const isPhoto = (url) => describeMedia(url).kind === 'image';
  const others = urls.filter((url) => !isPhoto(url)).map((url) => [url]);
  return [urls.filter(isPhoto), ...others].filter(({ length }) => length > 0);
}

export function useMentionable({ type, memberIds }) {
  const me = useMe();
  const membersById = useMembersById();
  return useMemo(() => {
    const others = type === 'direct' ? [] : memberIds.filter((id) => id !== me.id);
    return others.map((id) => membersById.get(id)).filter((member) => member?.active);
  }, [type, memberIds, membersById, me.id]);
}

const lengthIfTooLong = ({ length }) => (length > LIMITS.textLength ? length : null);

/**
 * What is being written in a room. An edit sets the draft aside, and gives it back afterwards. The text
 * comes as `selectText` and `readText()`, so that a key redraws only what shows it.
 */
export function useComposer(conversation, room) {
  const store = useStore();
  const send = useSend();
  const keys = composerKeys(room);
  const [attachments = [], storeAttachments] = useDraft(keys.attachments);
  const [replyToId = null, setReplyToId] = useDraft(keys.replyToId);
  const [edit = null, setEdit] = useDraft(keys.edit);
  const [alsoInChat = false, setAlsoInChat] = useDraft(keys.alsoInChat);
  const mentionable = useMentionable(conversation);
  const tellTyping = useTellTyping(conversation);

  const isEditOver = useMessage(conversation.id, edit?.message.id, room.threadId).row?.recalled;
  useEffect(() => {
    if (isEditOver) setEdit(null);
  }, [isEditOver, setEdit]);

  const readAttachments = () => selectDraft(store.getState(), keys.attachments) ?? [];
  const setAttachments = (urls) => storeAttachments(urls.length > 0 ? urls : null);
  const [attach, isAttaching] = useAttach({
    most: LIMITS.attachments,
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
    // One key or one paste is not worth a write.
    if (!edit && readText() !== '' && text !== '') tellTyping();
    if (edit) setEdit({ ...edit, text });
    else keep(keys.text, text);
    dropErasedPicks();
  }

  const hasWords = useSelector((state) => selectText(state).trim() !== '');
  const excessiveLength = useSelector((state) => lengthIfTooLong(selectText(state).trim()));
  const hasMedia = edit ? edit.message.kind !== 'text' : attachments.length > 0;

  const place = room.threadId ? { threadId: room.threadId, inChat: alsoInChat } : {};
  const sendContent = (content, timing) =>
    send(timing ? scheduledMessage : outgoingMessage, {
      conversationId: conversation.id,
      content: { ...content, ...place },
      ...timing,
    });
  const handOver = (...args) => store.dispatch(handOverDrafts(...args));

  function beforeNewText(key, draft) {
    const typedSince = key === keys.text && selectDraft(store.getState(), key);
    return typedSince ? `${draft}\n${typedSince}` : draft;
  }

  async function sendNew(words, timing) {
    tellTyping.cancel();
    const bundles = bundlesOf(attachments);
    const sendFirst = () =>
      sendContent({ ...words, replyToId, ...mediaFieldsOf(bundles[0]) }, timing);
    const outcomes = await handOver([keys.attachments], () =>
      Promise.allSettled([
        handOver([keys.text, keys.replyToId, keys.alsoInChat], sendFirst, beforeNewText),
        ...bundles.slice(1).map((urls) => sendContent(mediaFieldsOf(urls), timing)),
      ]),
    );

    const failures = outcomes.map(({ reason }) => reason);
    const refused = bundles.filter((urls, index) => failures[index]).flat();
    if (refused.length > 0) await setAttachments(refused);
    if (failures.some(Boolean)) throw failures.find(Boolean);
  }

  const saveEdit = (words) =>
    words.body === edit.message.body
      ? setEdit(null)
      : handOver([keys.edit], () =>
          store.dispatch(amend(edit.message.id, messageEdit, { message: edit.message, ...words })),
        );

  async function submit(timing) {
    const body = readText().trim();
    const picks = [...(edit ? mentionsOf(edit.message) : []), ...readPicks()];
    const words = { body, ...mentionFields(mentionsIn(body, mentionable, picks)) };
    await (edit ? saveEdit : sendNew)(words, timing);
    dropErasedPicks();
  }

  return {
    selectText,
    readText,
    setText,
    isEditing: edit !== null,
    /** The message that is being edited or answered. */
    subjectId: edit?.message.id ?? replyToId,
    dropSubject: () => (edit ? setEdit(null) : setReplyToId(null)),
    attachments: edit ? [] : attachments,
    spareCount: LIMITS.attachments - attachments.length,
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
    /** With `{ dueAt, awaitsShift }`, the server posts it later. */
    submit,
    alsoInChat,
    setAlsoInChat,
    sendContent,
    keepClip: (url) => setAttachments([...readAttachments(), url]),
    sendClip: (mediaUrl) => Promise.all([sendContent({ mediaUrl, replyToId }), setReplyToId(null)]),
  };
}
