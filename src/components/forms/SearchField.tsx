import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {IconButton} from '../controls/IconButton';
import {Icon} from '../display/Icon';
import {BaseTextInput} from './BaseTextInput';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({label, value, onChangeText}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        {backgroundColor: colors.surface, borderColor: isFocused ? colors.primary : colors.border},
      ]}
    >
      <Icon name="magnify" color="textMuted" />
      <BaseTextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
