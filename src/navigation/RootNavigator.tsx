import {useState} from 'react';
import {ProfileContext, useProfileQuery} from '../hooks/useProfile';
import {useProvider} from '../hooks/useProvider';
import {usePushTokenRegistration} from '../hooks/usePushTokenRegistration';
import {SessionContext} from '../hooks/useSession';
import {AccountLoadingScreen} from '../screens/app/AccountLoadingScreen';
import {DeletionPendingScreen} from '../screens/profile/DeletionPendingScreen';
import {ProfileSetupScreen} from '../screens/profile/ProfileSetupScreen';
import {useSessionStore} from '../store/sessionStore';
import {AuthNavigator} from './AuthNavigator';
import {createDeepLinks, type DeepLinks} from './createDeepLinks';
import {MainNavigator} from './MainNavigator';

export function RootNavigator() {
  const session = useSessionStore(state => state.session);
  const [deepLinks] = useState(createDeepLinks);
  if (session === null) {
    return <AuthNavigator />;
  }
  return (
    // The key discards all component state when the user changes.
    <SessionContext key={session.userId} value={session}>
      <AccountNavigator deepLinks={deepLinks} />
    </SessionContext>
  );
}

function AccountNavigator({deepLinks}: {deepLinks: DeepLinks}) {
  const providerQuery = useProvider();
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  usePushTokenRegistration();

  if (!providerQuery.data) {
    // Every deployment has provider settings, so their absence is an error.
    const hasError = providerQuery.hasError || providerQuery.data === null;
    return <AccountLoadingScreen query={{...providerQuery, data: undefined, hasError}} />;
  }
  if (profile === undefined) {
    return <AccountLoadingScreen query={profileQuery} />;
  }
  if (profile === null) {
    return <ProfileSetupScreen />;
  }
  return (
    <ProfileContext value={profile}>
      {profile.deletionRequestedAt === undefined ? (
        <MainNavigator deepLinks={deepLinks} />
      ) : (
        <DeletionPendingScreen />
      )}
    </ProfileContext>
  );
}
