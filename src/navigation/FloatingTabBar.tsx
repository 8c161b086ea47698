import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {TAB_ROLE, Touchable} from '../components/controls/Touchable';
import {AppText} from '../components/display/AppText';
import {Icon, type IconName} from '../components/display/Icon';
import {useBottomInset} from '../components/layout/contentInsets';
import {useAnimatedNumber} from '../hooks/useAnimatedNumber';
import {radius, sizes} from '../theme/metrics';
import {useTheme} from '../theme/theme';
import type {TabParamList} from './routes';

const TABS: {name: keyof TabParamList; icon: IconName; selectedIcon: IconName}[] = [
  {name: 'Home', icon: 'home-variant-outline', selectedIcon: 'home-variant'},
  {name: 'Assets', icon: 'water-outline', selectedIcon: 'water'},
  {name: 'Requests', icon: 'clipboard-text-outline', selectedIcon: 'clipboard-text'},
  {name: 'Support', icon: 'help-circle-outline', selectedIcon: 'help-circle'},
];

export function FloatingTabBar({state, navigation}: BottomTabBarProps) {
  const {t} = useTranslation();
  const {colors, overlayElevation} = useTheme();
  const bottom = useBottomInset();
  const [tabWidth, setTabWidth] = useState(0);
  const translateX = useAnimatedNumber(state.index * tabWidth);

  return (
    <View
      style={[
        styles.bar,
        overlayElevation,
        {bottom, backgroundColor: colors.surfaceRaised, borderColor: colors.border},
      ]}
    >
      <View
        role="tablist"
        style={styles.tabs}
        onLayout={event => setTabWidth(event.nativeEvent.layout.width / TABS.length)}
      >
        <Animated.View
          style={[
            styles.indicator,
            {backgroundColor: colors.tabIndicator, transform: [{translateX}]},
          ]}
        />
        {TABS.map(({name, icon, selectedIcon}, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              <AppText
                variant="small"
                weight={isSelected ? 600 : 500}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: sizes.tabBarInset,
    right: sizes.tabBarInset,
    height: sizes.tabBar,
    padding: 5,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  tabs: {flex: 1, flexDirection: 'row'},
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${100 / TABS.length}%`,
    borderRadius: radius.pill,
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
