import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/display/Card';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useGiftCardBalanceText} from '../../hooks/useGiftCards';
import {useLegalLinks} from '../../hooks/useLegalLinks';
import {useProfileQuery} from '../../hooks/useProfile';
import {useSession} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {DeleteAccountRow} from './DeleteAccountRow';
import {EmailVerificationBanner} from './EmailVerificationBanner';
import {PreferencesCard} from './PreferencesCard';
import {ProfileCard} from './ProfileCard';
import {SettingRow} from './SettingRow';
import {SignOutRow} from './SignOutRow';

const LEGAL_ICONS = {
  termsUrl: 'file-document-outline',
  privacyPolicyUrl: 'shield-lock-outline',
} as const;

export function ProfileScreen({navigation}: ScreenProps<'Profile'>) {
  const {t} = useTranslation();
  const {isEmailVerified} = useSession();
  const {savedAt} = useProfileQuery();
  const giftCardBalance = useGiftCardBalanceText();
  const legalLinks = useLegalLinks();

  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />} savedAt={savedAt}>
      <ScreenScrollView>
        <ProfileCard onEdit={() => navigation.navigate('ProfileEdit')} />
        {!isEmailVerified && <EmailVerificationBanner />}
        <ListCard>
          <SettingRow
            icon="receipt-text-outline"
            title={t('billing.list.title')}
            onPress={() => navigation.navigate('BillList')}
          />
          <SettingRow
            icon="gift-outline"
            title={t('giftCards.title')}
            value={giftCardBalance}
            onPress={() => navigation.navigate('GiftCardList')}
          />
        </ListCard>
        <PreferencesCard />
        {legalLinks.length > 0 && (
          <ListCard>
            {legalLinks.map(({field, label, onPress}) => (
              <SettingRow key={field} icon={LEGAL_ICONS[field]} title={label} onPress={onPress} />
            ))}
          </ListCard>
        )}
        <ListCard>
          <SignOutRow />
          <DeleteAccountRow />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
