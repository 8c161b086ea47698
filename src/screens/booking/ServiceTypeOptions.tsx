import {SERVICE_TYPES, type ServiceType} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {IconTile} from '../../components/display/IconTile';
import {spacing} from '../../theme/metrics';
import {OptionCard} from './OptionCard';
import {SERVICE_TYPE_ICONS} from './serviceTypeIcons';

type Props = {selectedType: ServiceType | undefined; onSelect: (serviceType: ServiceType) => void};

export function ServiceTypeOptions({selectedType, onSelect}: Props) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('booking.service.title')} style={styles.options}>
      {SERVICE_TYPES.map(serviceType => {
        const isSelected = serviceType === selectedType;
        const fill = isSelected ? 'surface' : undefined;
        return (
          <OptionCard
            key={serviceType}
            leading={<IconTile icon={SERVICE_TYPE_ICONS[serviceType]} size={40} fill={fill} />}
            isSelected={isSelected}
            onPress={() => onSelect(serviceType)}
          >
            <AppText variant="strong">{t(`common.serviceTypes.${serviceType}`)}</AppText>
          </OptionCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm, paddingBottom: spacing.xs},
});
