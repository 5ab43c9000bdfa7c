import { createSlice } from '@reduxjs/toolkit';

/** The Work tab's count. The code that works it out loads after the first screen. */
export const needsSlice = createSlice({
  name: 'needs',
  initialState: 0,
  reducers: { needsCounted: (state, { payload }) => payload },
});

export const { needsCounted } = needsSlice.actions;

export const selectNeedsCount = (state) => state.needs;
