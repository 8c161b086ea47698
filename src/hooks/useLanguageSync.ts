import {useEffect, useEffectEvent} from 'react';
import {useDependencies} from '../platform/dependencies';
import {updateProfile} from '../services/profile';
import {useLanguage} from '../store/settingsStore';
import {logError} from '../utils/logError';
import {useIsOnline} from './useIsOnline';
import {useOnForeground} from './useOnForeground';
import {useProfileQuery} from './useProfile';

/**
 * Writes the language in use to `User.language`, which selects the language of notifications.
 * Only events on this device trigger a write, never a profile change: two devices in different
 * languages would otherwise overwrite each other in a loop.
 */
export function useLanguageSync(): void {
  const {firebase} = useDependencies();
  const {data: profile, isLive} = useProfileQuery();
  const language = useLanguage();
  const canSync = useIsOnline() && isLive;

  function syncLanguage(): void {
    // The functions treat an absent `language` as English.
    if (canSync && profile && (profile.language ?? 'en') !== language) {
      updateProfile(firebase, profile.id, {language}).catch(error =>
        logError(`Failed to set the profile's language to ${language}`, error),
      );
    }
  }

  const onSyncRequired = useEffectEvent(syncLanguage);
  useEffect(() => onSyncRequired(), [language, canSync]);
  useOnForeground(syncLanguage);
}
