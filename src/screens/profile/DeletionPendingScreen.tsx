import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {AppText} from '../../components/display/AppText';
import {ListCard} from '../../components/display/Card';
import {ActionHint} from '../../components/feedback/ActionHint';
import {EmptyView} from '../../components/feedback/EmptyView';
import {BrandHeader} from '../../components/layout/BrandHeader';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useAction} from '../../hooks/useAction';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useProfile} from '../../hooks/useProfile';
import {useDependencies} from '../../platform/dependencies';
import {callFunction} from '../../services/callables';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {showToast} from '../../utils/showToast';
import {SignOutRow} from './SignOutRow';
import {useIsRequestingDeletion} from './useAccountDeletion';

export function DeletionPendingScreen() {
  const isRequestingDeletion = useIsRequestingDeletion();
  return (
    <Screen header={<BrandHeader />}>
      {isRequestingDeletion ? <SignOutProgress /> : <DeletionNotice />}
    </Screen>
  );
}

function SignOutProgress() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText color="textMuted">{t('profile.signOut.inProgress')}</AppText>
    </View>
  );
}

function DeletionNotice() {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const {formatDate} = useDateFormatter();
  const {email, deletionRequestedAt} = useProfile();
  const isOnline = useIsOnline();
  const withdrawRequest = useAction(async () => {
    await callFunction(firebase, 'cancelAccountDeletion', undefined);
    showToast({variant: 'success', message: t('profile.deletionPending.withdrawn')});
  });
  const date = deletionRequestedAt && formatDate(deletionRequestedAt, 'longDate');

  return (
    <ScreenScrollView>
      <EmptyView
        artwork="error"
        title={t('profile.deletionPending.title')}
        message={t('profile.deletionPending.message', {date, email})}
      >
        <Button
          icon="undo-variant"
          label={t('profile.deletionPending.withdraw')}
          isBusy={withdrawRequest.isPending}
          isDisabled={!isOnline}
          onPress={withdrawRequest.run}
        />
        {!isOnline && <ActionHint message={t('profile.deletionPending.offline')} />}
      </EmptyView>
      <ListCard>
        <SignOutRow />
      </ListCard>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  progress: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md},
});
