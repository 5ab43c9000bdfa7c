import { AreasContext } from '../hooks/useDeclared';
import * as declarations from '../screens';

const AREAS = Object.values(declarations).sort((a, b) => (a.order ?? 100) - (b.order ?? 100));

export const SCREENS = Object.assign({}, ...AREAS.map(({ screens }) => screens));

export const LaterFrame = ({ children }) => <AreasContext value={AREAS}>{children}</AreasContext>;
