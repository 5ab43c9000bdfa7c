import { createSlice } from '@reduxjs/toolkit';

/** `isOnline` is the device's word. `isLive` is true while the server really answers. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isLive: false },
  reducers: {
    connectionChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;

export const selectIsOnline = ({ connection }) => connection.isOnline;

export const selectIsConnected = ({ connection }) => connection.isOnline && connection.isLive;

export const selectIsReconnecting = ({ connection, live }) =>
  !connection.isOnline ||
  Object.values(live.queries).some(({ data }) => data?.status === 'reconnecting');
