import { createSlice } from '@reduxjs/toolkit';
import { fetchOutdatedSide } from '../services/backend/format';

/**
 * `isOnline` is the device's word. `isLive` is true while the server really answers. `outdatedSide`
 * is 'app' or 'server' while their formats differ.
 */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isLive: false, outdatedSide: null },
  reducers: {
    connectionChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;

/** Resolves to whether the app and the server have the same format. */
export const compareFormats = () => async (dispatch) => {
  const outdatedSide = await fetchOutdatedSide();
  dispatch(connectionChanged({ outdatedSide }));
  return outdatedSide === null;
};

export const selectOutdatedSide = ({ connection }) => connection.outdatedSide;

/** False also if they differed until now: a refusal may be from before the server changed. */
export const confirmSameFormat = () => async (dispatch, getState) => {
  const wasSame = selectOutdatedSide(getState()) === null;
  return (await dispatch(compareFormats())) && wasSame;
};

export const selectIsOnline = ({ connection }) => connection.isOnline;

export const selectIsConnected = ({ connection }) => connection.isOnline && connection.isLive;

export const selectIsReconnecting = ({ connection, live }) =>
  !connection.isOnline ||
  Object.values(live.queries).some(({ data }) => data?.status === 'reconnecting');
