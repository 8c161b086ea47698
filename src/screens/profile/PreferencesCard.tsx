import {LANGUAGES} from '@permea/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Option} from '../../components/controls/SegmentedControl';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {ListCard} from '../../components/display/Card';
import {Icon, type IconName} from '../../components/display/Icon';
import {ActionHint} from '../../components/feedback/ActionHint';
import {OptionSheet} from '../../components/overlays/OptionSheet';
import {useAction} from '../../hooks/useAction';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useProfile} from '../../hooks/useProfile';
import {useDependencies} from '../../platform/dependencies';
import {updateProfile, type NotificationPreference} from '../../services/profile';
import {
  APPEARANCES,
  selectAppearance,
  selectLanguage,
  useLanguage,
  useSettingsStore,
} from '../../store/settingsStore';
import {spacing} from '../../theme/metrics';
import {SettingRow} from './SettingRow';

export function PreferencesCard() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const appearance = useSettingsStore(state => state.appearance);
  const language = useLanguage();
  return (
    <ListCard>
      <NotificationSwitch icon="bell-ring-outline" preference="notifyAppointments" />
      <View style={!isOnline && styles.rowWithHint}>
        <NotificationSwitch icon="timeline-check-outline" preference="notifyStatus" />
        {!isOnline && <ActionHint message={t('profile.preferences.offline')} />}
      </View>
      <OptionRow
        icon="theme-light-dark"
        title={t('profile.appearance')}
        options={APPEARANCES.map(value => ({value, label: t(`profile.appearances.${value}`)}))}
        selectedValue={appearance}
        onSelect={selectAppearance}
      />
      <OptionRow
        icon="translate"
        title={t('profile.language')}
        options={LANGUAGES.map(value => ({value, label: t(`profile.languages.${value}`)}))}
        selectedValue={language}
        onSelect={selectLanguage}
      />
    </ListCard>
  );
}

type NotificationSwitchProps = {icon: IconName; preference: NotificationPreference};

function NotificationSwitch({icon, preference}: NotificationSwitchProps) {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const savePreference = useAction((isOn: boolean) =>
    updateProfile(firebase, profile.id, {[preference]: isOn}),
  );
  return (
    <SwitchRow
      leading={<Icon name={icon} color="primary" />}
      label={t(`profile.preferences.${preference}`)}
      isOn={profile[preference]}
      isDisabled={!isOnline || savePreference.isPending}
      onChange={savePreference.run}
    />
  );
}

type OptionRowProps<Value> = {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

function OptionRow<Value>({icon, ...sheetProps}: OptionRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {title, options, selectedValue} = sheetProps;
  return (
    <>
      <SettingRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === selectedValue)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rowWithHint: {paddingBottom: spacing.md},
});
