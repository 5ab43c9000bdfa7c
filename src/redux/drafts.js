import { createSlice } from '@reduxjs/toolkit';

/** What a person has typed and not yet sent, by a key such as `chat/<id>`. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftsLoaded: (state, { payload }) => payload,
    changed(state, { payload: { key, value } }) {
      if (value) state[key] = value;
      else delete state[key];
    },
  },
});

const { changed } = draftsSlice.actions;

export const { draftsLoaded } = draftsSlice.actions;

export const selectDraft = (state, key) => state.drafts[key];

/** An empty value removes the draft. */
export const saveDraft =
  (key, value) =>
  (dispatch, getState, { draftShelf }) => {
    dispatch(changed({ key, value }));
    return value ? draftShelf.write(key, value) : draftShelf.remove(key);
  };

/**
 * Takes drafts off the screen at once, and off the disk only when `send()` has put them in the
 * outbox. If it fails, each comes back as `rejoin(key, value)`.
 */
export const handOverDrafts =
  (keys, send, rejoin = (key, value) => value) =>
  async (dispatch, getState, { draftShelf }) => {
    const current = (key) => selectDraft(getState(), key);
    const drafts = keys.filter(current).map((key) => ({ key, value: current(key) }));
    // In this order, the new item and the cleared field are drawn in one pass.
    const sending = send();
    for (const { key } of drafts) dispatch(changed({ key }));

    const result = await sending.catch((error) => {
      for (const { key, value } of drafts) dispatch(changed({ key, value: rejoin(key, value) }));
      throw error;
    });
    await Promise.all(drafts.map(({ key }) => current(key) ?? draftShelf.remove(key)));
    return result;
  };
