import * as z from 'zod';
import {clearUserCache} from '../services/queries/queryCache';
import {sessionSchema, type Session} from '../services/session';
import {clearUserStorage, deviceStorage, setStorageUser} from '../services/storage';
import {useAssetQueueStore} from './assetQueueStore';
import {createPersistedStore} from './createPersistedStore';
import {useDraftStore} from './draftStore';
import {resetQueries} from './queryStore';
import {persistRouteStack, setRouteStack} from './routeStack';

const endReasonSchema = z.enum(['expired', 'signing_out']);
export type SessionEndReason = z.infer<typeof endReasonSchema>;

/** Persisted, so that start-up shows the last user's cached data while Auth restores. */
export const useSessionStore = createPersistedStore({
  name: 'session',
  storage: deviceStorage,
  schema: z.object({
    session: sessionSchema.nullable(),
    // `signing_out` lasts until Auth has removed the credentials; `expired`, until the next sign-in.
    endReason: endReasonSchema.nullable(),
  }),
  initialState: {session: null, endReason: null},
});

/** Replaces all per-user state in memory with that of `userId`. */
function loadUserState(userId: string | null): void {
  resetQueries();
  setRouteStack(undefined);
  setStorageUser(userId);
  useDraftStore.persist.rehydrate();
  useAssetQueueStore.persist.rehydrate();
}

export function restoreSession(): void {
  useSessionStore.persist.rehydrate();
  loadUserState(useSessionStore.getState().session?.userId ?? null);
}

export function startSession(session: Session): void {
  if (useSessionStore.getState().session?.userId !== session.userId) {
    loadUserState(session.userId);
  }
  useSessionStore.setState({session, endReason: null});
}

/** An expiry keeps the user's drafts and queue in storage; a sign-out keeps nothing. */
export function endSession(endReason: SessionEndReason): void {
  if (endReason === 'expired') {
    persistRouteStack();
    clearUserCache();
  } else {
    clearUserStorage();
  }
  loadUserState(null);
  useSessionStore.setState({session: null, endReason});
}

export function completeSignOut(): void {
  useSessionStore.setState({endReason: null});
}
