import { useUnreadNotices } from './useUnreadNotices';

export const useUnreadNoticeCount = () => useUnreadNotices().rows.length;
