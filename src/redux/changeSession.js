import { forgetSignIn, noteSignOut } from '../services/auth/account';
import { forgetAddress } from '../services/device/page';
import { shelveSentMedia } from '../services/media/local';
import { setPushOwner } from '../services/notifications/registration';
import { deliver } from '../services/outbox/deliver';
import { createOutbox } from '../services/outbox/outbox';
import { openMemberStorage } from '../services/storage/memberStorage';
import { deviceShelf, wipeMemberShelves } from '../services/storage/shelf';
import { logWarning } from '../utils/log';
import { confirmSameFormat, selectIsConnected, selectIsReconnecting } from './connection';
import { draftsLoaded } from './drafts';
import { liveApi } from './liveQuery';
import { outboxChanged } from './outbox';
import { selectIdentity, sessionChanged } from './session';

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

const openMemberData =
  ({ companyId, memberId }, firstLists) =>
  async (dispatch, getState, member) => {
    const { cache, draftShelf, outboxShelf } = openMemberStorage(memberId);
    const outbox = createOutbox({
      shelf: outboxShelf,
      deliver,
      isSameFormat: () => dispatch(confirmSameFormat()),
      isConnected: () => selectIsConnected(getState()),
      areListsBehind: () => selectIsReconnecting(getState()),
      onChange: (items) => dispatch(outboxChanged(items)),
    });
    Object.assign(member, { cache, draftShelf, outbox });

    const [drafts] = await Promise.all([
      draftShelf.readAll(),
      outbox.resume(),
      ...firstLists.map((query) => dispatch(query.preload({ companyId, memberId }))),
      wipeMemberShelves((owner) => owner === memberId),
      shelveSentMedia(memberId).catch(logWarning),
    ]);
    dispatch(draftsLoaded(Object.fromEntries(drafts)));
  };

export const closeMemberData =
  () =>
  async (dispatch, getState, { outbox, cache }) => {
    outbox?.close();
    dispatch(liveApi.util.resetApiState());
    dispatch(outboxChanged([]));
    dispatch(draftsLoaded({}));
    await cache?.close();
  };

/** Takes the member's data off the device. With `keepUnsent`, their outbox and drafts wait for them. */
export const closeSession =
  ({ notice, keepUnsent = false } = {}) =>
  async (dispatch) => {
    dispatch(sessionChanged({ notice }));
    setPushOwner(null);
    // Screens must unmount first, or they would start their queries again.
    await nextTurn();
    forgetAddress();
    await dispatch(closeMemberData());
    await deviceShelf.remove('identity');
    await wipeMemberShelves((owner, name) => keepUnsent && name !== 'cache');
  };

/** `firstLists` are read from the disk before any screen shows, which spares it a loading state. */
export const openSession =
  (identity, firstLists = []) =>
  async (dispatch, getState) => {
    const memberBefore = selectIdentity(getState())?.memberId ?? null;
    if (identity.memberId !== memberBefore) {
      if (memberBefore) await dispatch(closeSession());
      if (identity.memberId) await dispatch(openMemberData(identity, firstLists));
    }
    setPushOwner(identity.memberId);
    dispatch(sessionChanged({ identity }));
    await deviceShelf.write('identity', identity);
  };

/** Opens the last session from disk, with no need for Firebase or a connection. */
export const reopenLastSession = (firstLists) => async (dispatch) => {
  const identity = await deviceShelf.read('identity');
  if (!identity) setPushOwner(null);
  await dispatch(identity ? openSession(identity, firstLists) : sessionChanged({}));
  // A sign-out that was cut short may have left some.
  if (!identity) await wipeMemberShelves((owner, name) => name !== 'cache');
};

export const signOut = (notice) => async (dispatch) => {
  await dispatch(closeSession({ notice }));
  await noteSignOut();
  await forgetSignIn().catch(logWarning);
};
