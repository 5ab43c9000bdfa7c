import { useUnreadNotices } from './useUnreadNotices';

export const useUnreadNoticeCount = () => useUnreadNotices().count;
