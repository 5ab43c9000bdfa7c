import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { logWarning } from '../../utils/log';

const CACHE_KEY = 'recentEmojis';
const USUAL = '👍 ✅ ❤️ 😂 😮 🙏 👌 👏 💪 👋 👀 😀 😊 😉 😅 🤔 😢 ❌ ⚠️ 🎉 🔥 ☕ 📦 🚚'.split(' ');

const readRecent = (dispatch, getState, { cache }) => cache.read(CACHE_KEY);

const keepRecent =
  (rows) =>
  (dispatch, getState, { cache }) =>
    cache.write(CACHE_KEY, { rows });

/** `[emojis, noteUse]`: those last used on this device, filled up with the usual ones. */
export function useRecentEmojis() {
  const dispatch = useDispatch();
  const [emojis, setEmojis] = useState(USUAL);

  useEffect(() => {
    dispatch(readRecent).then((saved) => saved && setEmojis(saved.rows), logWarning);
  }, [dispatch]);

  // What is on screen keeps its order, so that nothing moves from under a finger.
  async function noteUse(emoji) {
    const { rows = USUAL } = (await dispatch(readRecent).catch(logWarning)) ?? {};
    dispatch(keepRecent([...new Set([emoji, ...rows])].slice(0, USUAL.length)));
  }
  return [emojis, noteUse];
}
