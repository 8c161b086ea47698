import {
  findCurrentBill,
  isModifiableStatus,
  isOpenStatus,
  type ServiceRequest,
} from '@permea/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {ActionHint} from '../../components/feedback/ActionHint';
import {Columns} from '../../components/layout/Columns';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAsset} from '../../hooks/useAssets';
import {useRequestBills} from '../../hooks/useBills';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAssetOpenRequest, useRequestAsset} from '../../hooks/useRequests';
import {useStartBooking} from '../../hooks/useStartBooking';
import {CancelRequestSheet} from './CancelRequestSheet';

type Props = {request: ServiceRequest};

export function RequestActions({request}: Props) {
  const [isCancelSheetVisible, setIsCancelSheetVisible] = useState(false);
  return (
    <>
      <RequestFooter request={request} onCancel={() => setIsCancelSheetVisible(true)} />
      {/* Mounted in every status, since the status can change while the sheet is open. */}
      <CancelRequestSheet
        request={request}
        isVisible={isCancelSheetVisible && request.status !== 'cancelled'}
        onClose={() => setIsCancelSheetVisible(false)}
      />
    </>
  );
}

type FooterProps = Props & {onCancel: () => void};

function RequestFooter({request, onCancel}: FooterProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const asset = useRequestAsset(request);
  const bill = findCurrentBill(useRequestBills(request.id).data ?? []);
  const isModifiable = isModifiableStatus(request.status);

  const viewBillButton = bill && (
    <Button
      variant={isModifiable ? 'secondary' : 'primary'}
      label={t('requests.actions.viewBill')}
      onPress={() => navigation.navigate('BillDetail', {billId: bill.id})}
    />
  );

  if (isModifiable) {
    return (
      <ScreenFooter>
        {viewBillButton}
        <ModifyActions request={request} onCancel={onCancel} />
      </ScreenFooter>
    );
  }
  if (!isOpenStatus(request.status) && !asset.isDeleted) {
    return (
      <ScreenFooter>
        <ClosedRequestActions request={request} viewBillButton={viewBillButton} />
      </ScreenFooter>
    );
  }
  return viewBillButton && <ScreenFooter>{viewBillButton}</ScreenFooter>;
}

function ModifyActions({request, onCancel}: FooterProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <Columns>
        <Button
          variant="dangerSecondary"
          label={t('requests.actions.cancel')}
          isDisabled={!isOnline}
          onPress={onCancel}
        />
        <Button
          label={t('requests.actions.reschedule')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Reschedule', {requestId: request.id})}
        />
      </Columns>
      {!isOnline && <ActionHint message={t('requests.actions.connectToChange')} />}
    </>
  );
}

function ClosedRequestActions({request, viewBillButton}: Props & {viewBillButton: ReactNode}) {
  const {t} = useTranslation();
  const {startQuickBooking} = useStartBooking();
  const disabledReason = useBookingDisabledReason(request.assetId);
  return (
    <>
      <Columns>
        <Button
          variant={viewBillButton ? 'secondary' : 'primary'}
          label={t('requests.actions.bookAgain')}
          isDisabled={disabledReason !== undefined}
          onPress={() => startQuickBooking(request.assetId, request.serviceType)}
        />
        {viewBillButton}
      </Columns>
      {disabledReason !== undefined && <ActionHint message={disabledReason} />}
    </>
  );
}

function useBookingDisabledReason(assetId: string): string | undefined {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const asset = useAsset(assetId).data;
  const openRequest = useAssetOpenRequest(assetId);

  if (!isOnline) {
    return t('common.offline.connectToBook');
  }
  if (openRequest) {
    return t('errors.asset_has_open_request');
  }
  return asset?.isSynced === false ? t('assets.bookAfterSync') : undefined;
}
