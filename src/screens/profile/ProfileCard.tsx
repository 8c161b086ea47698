import {formatPostalAddress} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {AppText} from '../../components/display/AppText';
import {Avatar} from '../../components/display/Avatar';
import {Card} from '../../components/display/Card';
import {Divider} from '../../components/display/Divider';
import {IconLabel} from '../../components/display/IconLabel';
import {SplitRow} from '../../components/layout/SplitRow';
import {useProfile} from '../../hooks/useProfile';
import {spacing} from '../../theme/metrics';

type Props = {onEdit: () => void};

export function ProfileCard({onEdit}: Props) {
  const {t} = useTranslation();
  const {fullName, email, phone, address} = useProfile();
  return (
    <Card>
      <SplitRow
        minContentWidth={180}
        trailing={
          <Button
            variant="secondary"
            isCompact
            label={t('profile.edit')}
            accessibilityLabel={t('profile.editTitle')}
            onPress={onEdit}
          />
        }
      >
        <View style={styles.identity}>
          <Avatar fullName={fullName} size={56} />
          <View style={styles.text}>
            <AppText variant="heading" numberOfLines={2}>
              {fullName}
            </AppText>
            <AppText color="textMuted" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </AppText>
          </View>
        </View>
      </SplitRow>
      <Divider />
      <IconLabel icon="phone-outline" text={phone} color="text" />
      <IconLabel icon="map-marker-outline" text={formatPostalAddress(address)} color="text" />
      {address.lat !== undefined && (
        <IconLabel icon="crosshairs-gps" text={t('profile.pin.set')} color="text" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
