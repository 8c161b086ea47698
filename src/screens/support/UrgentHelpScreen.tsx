import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/controls/IconButton';
import {SectionHeader} from '../../components/display/SectionHeader';
import {Banner} from '../../components/feedback/Banner';
import {QueryView} from '../../components/feedback/QueryView';
import {BlockSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useProvider} from '../../hooks/useProvider';
import {useProviderCall} from '../../hooks/useProviderCall';
import {ProviderContactCard} from './ProviderContactCard';
import {SafetySteps} from './SafetySteps';

/** Also opens before sign-in, so it must not use the session. */
export function UrgentHelpScreen() {
  const {t} = useTranslation();
  const providerQuery = useProvider();
  const call = useProviderCall();
  // On a short screen the contact card is below the viewport.
  const callButton = call && (
    <IconButton icon="phone" accessibilityLabel={call.label} onPress={call.onPress} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('support.urgent.title')} trailing={callButton} />}
      savedAt={providerQuery.savedAt}
    >
      <ScreenScrollView>
        <Banner variant="danger" icon="flash-alert-outline" message={t('support.urgent.warning')} />
        <SectionHeader title={t('support.urgent.stepsTitle')} />
        <SafetySteps />
        <SectionHeader title={t('support.urgent.contactTitle')} />
        <QueryView query={providerQuery} skeleton={<BlockSkeleton height={186} />} isInline>
          {provider => <ProviderContactCard provider={provider} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
