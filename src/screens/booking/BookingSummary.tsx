import {formatLocality, normalizePhone} from '@permea/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../../components/controls/TextButton';
import {AssetTile} from '../../components/display/AssetTile';
import {ListCard} from '../../components/display/Card';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {BookingStepName} from '../../hooks/useBookingNavigation';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {hideToast} from '../../utils/showToast';
import {joinDetails} from '../../utils/text';
import {SERVICE_TYPE_ICONS} from './serviceTypeIcons';
import {useBooking} from './useBooking';

type Props = {isSubmitting: boolean};

export function BookingSummary({isSubmitting}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate, formatTimeRange} = useDateFormatter();
  const {draft, asset, slot, contact} = useBooking();
  if (!asset || !contact || !draft.serviceType) {
    return null;
  }

  function editStep(step: BookingStepName): void {
    // A failed submission's Retry would send the values from before the edit.
    hideToast();
    navigation.navigate(step, {isEditing: true});
  }

  function renderChangeButton(step: Exclude<BookingStepName, 'BookingReview'>): ReactNode {
    return (
      <TextButton
        label={t('booking.review.change')}
        accessibilityLabel={t(`booking.review.changeLabels.${step}`)}
        isDisabled={isSubmitting}
        onPress={() => editStep(step)}
      />
    );
  }

  return (
    <ListCard>
      <ListRow
        leading={<AssetTile type={asset.type} />}
        title={asset.nickname}
        subtitle={joinDetails(t(`common.assetTypes.${asset.type}`), asset.model)}
        trailing={renderChangeButton('BookingAsset')}
      />
      <ListRow
        leading={<IconTile icon={SERVICE_TYPE_ICONS[draft.serviceType]} />}
        title={t(`common.serviceTypes.${draft.serviceType}`)}
        subtitle={draft.description?.trim()}
        maxSubtitleLineCount={4}
        trailing={renderChangeButton('BookingService')}
      />
      <ListRow
        leading={<IconTile icon="calendar-blank-outline" />}
        title={slot ? formatDate(slot.start, 'longWeekday') : t('booking.review.dateAndTime')}
        subtitle={slot ? formatTimeRange(slot.start, slot.end) : t('booking.review.slotLoading')}
        trailing={renderChangeButton('BookingSlot')}
      />
      <ListRow
        leading={<IconTile icon="map-marker-outline" />}
        title={contact.address.line}
        subtitle={`${formatLocality(contact.address)}\n${normalizePhone(contact.contactPhone)}`}
        trailing={renderChangeButton('BookingContact')}
      />
    </ListCard>
  );
}
