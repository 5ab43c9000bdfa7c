import { recordText } from '@muster/domain/search/records';
import { findAmong } from '@muster/domain/search/textTerms';
import { plainOf } from '@muster/domain/search/words';
import { useEffect, useMemo } from 'react';

const ROWS_PER_PAUSE = 100;

// By row, so the board's columns share them, and a change to one record folds only that one again.
const plainTexts = new WeakMap();

const plainTextIn = (collection) => (row) => {
  if (!plainTexts.has(row)) plainTexts.set(row, plainOf(recordText(collection, row)));
  return plainTexts.get(row);
};

/** Those of the device's `rows` that match. They are folded ahead, or the first key would wait for thousands. */
export function useKeptSearch(collection, rows, search) {
  useEffect(() => {
    let timer = setTimeout(foldFrom, 0, 0);
    function foldFrom(start) {
      const end = start + ROWS_PER_PAUSE;
      rows.slice(start, end).forEach(plainTextIn(collection));
      if (end < rows.length) timer = setTimeout(foldFrom, 0, end);
    }
    return () => clearTimeout(timer);
  }, [collection, rows]);

  return useMemo(
    () => findAmong(rows, search, plainTextIn(collection)),
    [collection, rows, search],
  );
}
