import { createContext, use } from 'react';

export const AreasContext = createContext([]);

/** One part of what all the areas declare, as a list. src/screens/index.js names the parts. */
export const useDeclared = (part) => use(AreasContext).flatMap((area) => area[part] ?? []);

/** The same, for a part that is a map. */
export const useDeclaredMap = (part) => Object.assign({}, ...useDeclared(part));
