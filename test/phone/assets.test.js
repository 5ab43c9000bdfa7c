import { extname } from 'node:path';
import { expect, test } from '@playwright/test';
import trimLibraries from '../../scripts/trimLibraries.cjs';

// The dev server is asked for a file without its extension, and then finds no asset.
test('all that a phone imports on demand is code', () => {
  const files = [...trimLibraries().phone.values()];
  expect(new Set(files.map(extname))).toEqual(new Set(['.js']));
});
