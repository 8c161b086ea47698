import type {ParseKeys} from 'i18next';
import {Trans} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {AppText} from '../../components/display/AppText';
import {Icon, type IconName} from '../../components/display/Icon';

type Props = {
  icon: IconName;
  title: string;
  /** The translation may emphasize text with `<strong>`. */
  messageKey: Extract<ParseKeys, `auth.${string}`>;
  messageValues?: Record<string, string | number>;
};

/** The icon, title and explanation at the top of a screen that has a single task. */
export function ScreenIntro({icon, title, messageKey, messageValues}: Props) {
  const {colors} = useTheme();
  return (
    <View style={styles.intro}>
      <View style={[styles.tile, {backgroundColor: colors.primary}]}>
        <Icon name={icon} size={30} color="onPrimary" />
      </View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">
        <Trans
          i18nKey={messageKey}
          values={messageValues}
          components={{strong: <AppText weight={500} />}}
        />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm},
  tile: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: 18,
  },
});
