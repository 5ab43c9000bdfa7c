import { createSlice } from '@reduxjs/toolkit';
import { deviceShelf } from '../services/storage/shelf';

/** 'system', 'light' or 'dark'. */
export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: 'system',
  reducers: { changed: (state, { payload }) => payload ?? state },
});

const { changed } = appearanceSlice.actions;

export const selectAppearance = (state) => state.appearance;

export const loadAppearance = () => async (dispatch) =>
  dispatch(changed(await deviceShelf.read('appearance')));

export const chooseAppearance = (appearance) => (dispatch) => {
  dispatch(changed(appearance));
  return deviceShelf.write('appearance', appearance);
};
