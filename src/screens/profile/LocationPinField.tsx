import {formatPostalAddress, type Address} from '@permea/domain';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {AppText} from '../../components/display/AppText';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {Banner} from '../../components/feedback/Banner';
import {useAction} from '../../hooks/useAction';
import {useDependencies} from '../../platform/dependencies';
import type {LocationResult} from '../../platform/LocationClient';
import type {ProfileFormValues} from './profileFormValues';

type Props = {savedAddress: Address};

export function LocationPinField({savedAddress}: Props) {
  const {t} = useTranslation();
  const address = useWatch<ProfileFormValues, 'address'>({name: 'address'});
  const {
    field: {value: pin, onChange: setPin},
  } = useController<ProfileFormValues, 'pin'>({name: 'pin'});

  if (pin === null) {
    return <LocateButton onLocated={setPin} />;
  }
  const isSavedPin = pin.lat === savedAddress.lat && pin.lng === savedAddress.lng;
  const isAddressChanged = formatPostalAddress(address) !== formatPostalAddress(savedAddress);
  return (
    <>
      <ListRow
        leading={<IconTile icon="map-marker-check-outline" variant="success" />}
        title={t('profile.pin.set')}
        subtitle={`${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`}
        trailing={
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            accessibilityLabel={t('profile.pin.remove')}
            onPress={() => setPin(null)}
          />
        }
      />
      {isSavedPin && isAddressChanged && (
        <Banner
          variant="warning"
          icon="map-marker-alert-outline"
          message={t('profile.pin.addressChanged')}
        />
      )}
    </>
  );
}

type LocateButtonProps = {onLocated: (pin: ProfileFormValues['pin']) => void};

function LocateButton({onLocated}: LocateButtonProps) {
  const {t} = useTranslation();
  const {locationClient} = useDependencies();
  const [failure, setFailure] = useState<Exclude<LocationResult['status'], 'success'>>();
  const openSettings = useAction(() => Linking.openSettings());
  const requestPosition = useAction(async () => {
    setFailure(undefined);
    const result = await locationClient.getCurrentPosition();
    if (result.status === 'success') {
      onLocated({lat: result.lat, lng: result.lng});
    } else {
      setFailure(result.status);
    }
  });

  return (
    <>
      {failure !== undefined && (
        <Banner
          variant="warning"
          icon="map-marker-off-outline"
          message={t(`profile.pin.errors.${failure}`)}
          actions={
            failure === 'denied'
              ? [{label: t('profile.pin.openSettings'), onPress: openSettings.run}]
              : []
          }
        />
      )}
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t(requestPosition.isPending ? 'profile.pin.locating' : 'profile.pin.add')}
        isBusy={requestPosition.isPending}
        onPress={requestPosition.run}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('profile.pin.hint')}
      </AppText>
    </>
  );
}
