import { createContext, use } from 'react';

export const FloatingButtonContext = createContext(false);

const ROOM = { paddingBottom: 88 };

/** The style that lets scrolling content end above the screen's floating button, if it has one. */
export const useRoomForFloatingButton = () => (use(FloatingButtonContext) ? ROOM : null);
