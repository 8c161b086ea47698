import type {ServiceRequest} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {BookServiceButton} from '../../components/controls/BookServiceButton';
import {SectionHeader} from '../../components/display/SectionHeader';
import {NoAssetsView} from '../../components/feedback/NoAssetsView';
import {QueryView} from '../../components/feedback/QueryView';
import {BlockSkeleton, ListCardSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {TabHeader} from '../../components/layout/TabHeader';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAssets} from '../../hooks/useAssets';
import {useProfile} from '../../hooks/useProfile';
import {useOpenRequests} from '../../hooks/useRequests';
import {useStartBooking} from '../../hooks/useStartBooking';
import {sizes} from '../../theme/metrics';
import {getFirstName} from '../../utils/text';
import {AttentionSection} from './AttentionSection';
import {FeatureList} from './FeatureList';
import {NextAppointmentCard} from './NextAppointmentCard';
import {OpenRequestSection} from './OpenRequestSection';

const skeleton = (
  <>
    <BlockSkeleton height={190} />
    <BlockSkeleton height={sizes.control} />
    <ListCardSkeleton rowCount={2} />
  </>
);

export function HomeScreen() {
  const {t} = useTranslation();
  const {fullName} = useProfile();
  const assetsQuery = useAssets();
  const requestsQuery = useOpenRequests();

  return (
    <Screen
      header={<TabHeader title={t('home.greeting', {name: getFirstName(fullName)})} />}
      savedAt={requestsQuery.savedAt}
    >
      <QueryView query={assetsQuery} skeleton={skeleton}>
        {assets => (
          <QueryView query={requestsQuery} skeleton={skeleton}>
            {openRequests => (
              <HomeContent hasAssets={assets.length > 0} openRequests={openRequests} />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

type HomeContentProps = {hasAssets: boolean; openRequests: ServiceRequest[]};

function HomeContent({hasAssets, openRequests}: HomeContentProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {startBooking} = useStartBooking();
  return (
    <ScreenScrollView>
      {hasAssets ? (
        <>
          <NextAppointmentCard openRequests={openRequests} />
          <BookServiceButton onPress={startBooking} />
        </>
      ) : (
        <NoAssetsView onAddAsset={() => navigation.navigate('AssetAdd')} />
      )}
      {openRequests.length > 0 && <OpenRequestSection openRequests={openRequests} />}
      <AttentionSection />
      {openRequests.length === 0 && hasAssets && <SectionHeader title={t('home.howItWorks')} />}
      {openRequests.length === 0 && <FeatureList />}
    </ScreenScrollView>
  );
}
