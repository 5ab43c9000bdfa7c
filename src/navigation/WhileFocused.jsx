/** A phone keeps a covered screen drawn, for the swipe back. */
export default function WhileFocused({ children }) {
  return children;
}
