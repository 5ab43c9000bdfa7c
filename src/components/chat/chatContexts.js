import { createContext, use } from 'react';

// Two contexts, since the conversation changes with every message and the actions never do.

export const ChatContext = createContext(null);

export const ChatActionsContext = createContext(null);

export const useChat = () => use(ChatContext);

export const useChatActions = () => use(ChatActionsContext);

/** True while messages pass through the list's window. */
export const ScrollingContext = createContext(false);
