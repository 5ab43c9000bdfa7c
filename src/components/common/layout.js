import { createContext } from 'react';

/** 'narrow' or, on a computer, 'page' within a Page and 'form' within its Form. */
export const LayoutContext = createContext('narrow');
