import { createContext, use } from 'react';

// Two contexts, since the conversation changes with every message and the actions never do.

export const ChatContext = createContext(null);

export const ChatActionsContext = createContext(null);

export const useChat = () => use(ChatContext);

export const useChatActions = () => use(ChatActionsContext);

/** The ids of the messages that were in view when the list last came to rest. */
export const RestingIdsContext = createContext(null);
