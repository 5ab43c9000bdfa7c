import { useLinkingURL } from 'expo-linking';

/**
 * What the link that opened the app brings: a company's `invite` code, or the contact that an invitation
 * went `to` with its `key`, and `stop` if it was the one for opting out.
 */
export function useWelcomeLink() {
  const [, query] = /\/welcome\/?\?([^#]*)/.exec(useLinkingURL()) ?? [];
  return Object.fromEntries(new URLSearchParams(query));
}
