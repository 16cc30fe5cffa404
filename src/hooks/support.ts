import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { callApi } from '@/api/client';
import { scheduleRefresh } from '@/api/queryCache';
import { useRole } from '@/stores/session';

import { useApiQuery } from './useApiQuery';

export function useUnreadCount(): number {
  return useApiQuery('countUnreadSupport', {}, { enabled: useRole() !== 'counter' }).data?.unreadCount ?? 0;
}

/** Marks a thread as read while it is on screen. If that fails, the badge stays until the next visit. */
export function useReadReceipt(threadOwnerId: string, latestUnreadId: string | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && latestUnreadId)
      callApi('markSupportRead', { threadOwnerId }).then(
        () => scheduleRefresh('support'),
        () => null,
      );
  }, [isFocused, latestUnreadId, threadOwnerId]);
}
