import type {Provider} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {TextButton} from '../../components/controls/TextButton';
import {AppText} from '../../components/display/AppText';
import {GradientCard} from '../../components/display/GradientCard';
import {IconLabel} from '../../components/display/IconLabel';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useProviderCall} from '../../hooks/useProviderCall';
import {spacing} from '../../theme/metrics';

type Props = {provider: Provider};

export function ProviderContactCard({provider: {name, openingHours, supportEmail}}: Props) {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const call = useProviderCall();

  return (
    <GradientCard>
      <View style={styles.details}>
        <AppText variant="heading" color="onGradient">
          {name}
        </AppText>
        {!!openingHours && (
          <IconLabel icon="clock-outline" text={openingHours} color="onGradientMuted" />
        )}
      </View>
      {call && <Button variant="onGradient" icon="phone" {...call} />}
      {!!supportEmail && (
        <TextButton
          icon="email-outline"
          color="onGradient"
          label={supportEmail}
          accessibilityLabel={t('support.contact.email', {email: supportEmail})}
          onPress={() => openUrl(`mailto:${supportEmail}`)}
        />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  details: {gap: spacing.xs},
});
