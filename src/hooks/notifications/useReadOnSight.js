import { itemOf } from '@muster/domain/notifications/kinds';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { isInForeground, watchForeground } from '../../services/device/foreground';
import { noticeRead } from '../../services/notifications/notices';
import { logWarning } from '../../utils/log';
import { useRouter } from '../useRouter';
import { useSend } from '../useSend';
import { useUnreadNotices } from './useUnreadNotices';

/** A notice is read once its item is on screen, however that was opened. */
export function useReadOnSight() {
  const root = use(NavigationContainerRefContext);
  const router = useRouter();
  const send = useSend();
  const { rows: unread } = useUnreadNotices();

  const readThoseInSight = useEffectEvent(() => {
    const isAboveTabs = root.getRootState()?.index > 0;
    if (!isAboveTabs || !isInForeground()) return;
    for (const { id, path, outbox } of unread) {
      if (!outbox && router.isShowing(itemOf(path)))
        send(noticeRead, { noticeId: id }).catch(logWarning);
    }
  });

  useEffect(() => {
    const check = () => readThoseInSight();
    check();
    const stops = [root.addListener('state', check), watchForeground(check)];
    return () => stops.forEach((stop) => stop());
  }, [root, unread]);
}
