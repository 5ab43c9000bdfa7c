// Under Jest, a warning or error in the console fails its test, unless the test expects it.
import { format } from 'node:util';

const ALWAYS_EXPECTED = [
  // React Navigation's stack still asks React Native for it.
  /^InteractionManager has been deprecated/,
];

let expected = [];
let stray = [];

/** Says that the test causes such warnings on purpose. */
export const expectWarnings = (...patterns) => expected.push(...patterns);

for (const level of ['warn', 'error']) {
  console[level] = (...parts) => {
    const text = format(...parts);
    if (![...ALWAYS_EXPECTED, ...expected].some((pattern) => pattern.test(text))) stray.push(text);
  };
}

afterEach(() => {
  const printed = stray;
  [expected, stray] = [[], []];
  if (printed.length > 0) throw new Error(`It printed:\n${printed.join('\n')}`);
});
