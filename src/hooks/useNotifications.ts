import type {Notification} from '@permea/domain';
import {useMemo} from 'react';
import {
  getNotificationsQuery,
  getUnreadNotificationsQuery,
  MAX_UNREAD_COUNT,
} from '../services/queries/definitions';
import {useCachedQuery} from './useCachedQuery';
import {usePagedQuery, type PagedQueryResult} from './usePagedQuery';
import {useSession} from './useSession';

/** Newest first. */
export function useNotifications(): PagedQueryResult<Notification> {
  const {userId} = useSession();
  return usePagedQuery(useMemo(() => getNotificationsQuery(userId), [userId]));
}

/** Returns `1` to `9`, `9+`, or `undefined` when nothing is unread. */
export function useUnreadCountText(): string | undefined {
  const {userId} = useSession();
  const query = useMemo(() => getUnreadNotificationsQuery(userId), [userId]);
  const unreadCount = useCachedQuery(query).data?.length;
  if (!unreadCount) {
    return undefined;
  }
  return unreadCount > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : String(unreadCount);
}
