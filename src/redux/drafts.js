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

export const { draftsLoaded } = draftsSlice.actions;

export const selectDraft = (state, key) => state.drafts[key];

/** An empty value removes the draft. */
export const saveDraft =
  (key, value) =>
  (dispatch, getState, { draftShelf }) => {
    dispatch(draftsSlice.actions.changed({ key, value }));
    return value ? draftShelf.write(key, value) : draftShelf.remove(key);
  };
