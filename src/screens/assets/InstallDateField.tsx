import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/display/AppText';
import {Icon} from '../../components/display/Icon';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {useToday} from '../../hooks/useClock';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useDependencies} from '../../platform/dependencies';
import {useLanguage} from '../../store/settingsStore';
import {useTheme} from '../../theme/theme';
import type {AssetFormValues} from './assetFormValues';

export function InstallDateField() {
  const {t} = useTranslation();
  const {DatePicker} = useDependencies();
  const {colorScheme} = useTheme();
  const {formatDate} = useDateFormatter();
  const language = useLanguage();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: {value, onChange},
  } = useController<AssetFormValues, 'installDate'>({name: 'installDate'});
  const label = t('assets.fields.installDate');
  const valueText = value ? formatDate(value, 'longDate') : t('assets.form.chooseDate');

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function clearDate(): void {
    onChange(null);
    setIsPickerOpen(false);
  }

  return (
    <>
      <FieldFrame
        label={label}
        isOptional
        isFocused={isPickerOpen}
        trailing={
          value !== null && (
            <IconButton
              icon="close-circle"
              variant="plain"
              accessibilityLabel={t('assets.form.clearDate')}
              onPress={clearDate}
            />
          )
        }
      >
        <Touchable
          aria-label={`${label}, ${valueText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name="calendar-blank-outline" size={20} color="textMuted" />
          <AppText
            variant="strong"
            weight={400}
            color={value ? 'text' : 'textMuted'}
            style={styles.value}
          >
            {valueText}
          </AppText>
        </Touchable>
      </FieldFrame>
      {isPickerOpen && (
        <DatePicker
          value={value ?? today}
          accessibilityLabel={label}
          locale={language}
          colorScheme={colorScheme}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 10},
  value: {flex: 1},
});
