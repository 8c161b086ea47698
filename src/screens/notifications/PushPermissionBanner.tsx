import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/feedback/Banner';
import {usePushPermission} from '../../hooks/usePushPermission';
import {spacing} from '../../theme/metrics';

const BANNER_STYLES = {
  undetermined: {variant: 'accent', icon: 'bell-ring-outline'},
  denied: {variant: 'warning', icon: 'bell-off-outline'},
} as const;

/** Renders nothing once the permission is granted. */
export function PushPermissionBanner() {
  const {t} = useTranslation();
  const {status, requestPermission, openSettings} = usePushPermission();

  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        {...BANNER_STYLES[status]}
        message={t(`notifications.${status}.message`)}
        actions={[
          {
            label: t(`notifications.${status}.action`),
            onPress: status === 'denied' ? openSettings : requestPermission,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingBottom: spacing.md},
});
