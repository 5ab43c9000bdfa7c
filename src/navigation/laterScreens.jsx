import { AreasContext } from '../hooks/useDeclared';
import * as declarations from '../screens';
import { withAppGate } from './withAppGate';

// This puts all of the shell in the shared bundle, so that a member's start needs no other.
export { default as Workspace } from './Workspace';

const AREAS = Object.values(declarations).sort((a, b) => (a.order ?? 100) - (b.order ?? 100));

const TILES = AREAS.flatMap(({ tiles }) => tiles ?? []);

export const SCREENS = Object.fromEntries(
  AREAS.flatMap(({ screens = {} }) => Object.entries(screens)).map(([name, Screen]) => [
    name,
    withAppGate(name, Screen, TILES),
  ]),
);

export const LaterFrame = ({ children }) => <AreasContext value={AREAS}>{children}</AreasContext>;
