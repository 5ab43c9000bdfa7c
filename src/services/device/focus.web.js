/** Windows side by side are both in front, so only the focus shows that a person turned to this one. */
export function watchFocus(onFocus) {
  window.addEventListener('focus', onFocus);
  return () => window.removeEventListener('focus', onFocus);
}
