import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUnreadCountText} from '../../hooks/useNotifications';
import {useProfile} from '../../hooks/useProfile';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import {IconButton} from '../controls/IconButton';
import {Touchable} from '../controls/Touchable';
import {AppText} from '../display/AppText';
import {Avatar} from '../display/Avatar';

type Props = {title: string};

export function TabHeader({title}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {fullName} = useProfile();
  const unreadCount = useUnreadCountText();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="bell-outline"
        accessibilityLabel={
          unreadCount
            ? t('common.header.unreadNotifications', {unreadCount})
            : t('common.header.notifications')
        }
        badge={unreadCount !== undefined && <Badge text={unreadCount} />}
        onPress={() => navigation.navigate('NotificationList')}
      />
      <Touchable
        aria-label={t('common.header.profile')}
        onPress={() => navigation.navigate('Profile')}
      >
        <Avatar fullName={fullName} />
      </Touchable>
    </View>
  );
}

function Badge({text}: {text: string}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.badge, {backgroundColor: colors.badge}]}>
      <AppText variant="small" weight={600} color="onGradient" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1, paddingLeft: spacing.xs},
  badge: {
    position: 'absolute',
    top: 1,
    right: -1,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
