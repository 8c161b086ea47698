import type {User} from '@permea/domain';
import {createContext, use, useMemo} from 'react';
import {getProfileQuery} from '../services/queries/definitions';
import {useCachedDocument, type QueryResult} from './useCachedQuery';
import {useSession} from './useSession';

export const ProfileContext = createContext<User | null>(null);

export function useProfileQuery(): QueryResult<User | null> {
  const {userId} = useSession();
  return useCachedDocument(useMemo(() => getProfileQuery(userId), [userId]));
}

/** For screens that are mounted only after profile setup. */
export function useProfile(): User {
  const profile = use(ProfileContext);
  if (profile === null) {
    throw new Error('useProfile was called outside ProfileContext');
  }
  return profile;
}
