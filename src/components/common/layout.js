import { createContext } from 'react';

/** 'narrow', 'bubble' within a chat's message or, on a computer, 'page' within a Page and 'form' within its Form. */
export const LayoutContext = createContext('narrow');
