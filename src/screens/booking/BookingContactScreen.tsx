import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/display/Card';
import {IconLabel} from '../../components/display/IconLabel';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {AddressFields} from '../../components/forms/AddressFields';
import {TextField} from '../../components/forms/TextField';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useAssets} from '../../hooks/useAssets';
import {readBookingDraft, updateBookingDraft} from '../../store/bookingDraft';
import {contactSchema, type BookingContact} from './bookingContact';
import {BookingStep} from './BookingStep';
import {StepFooter} from './StepFooter';
import {StepHeading} from './StepHeading';
import {useBooking} from './useBooking';
import {useDraftSync} from './useDraftSync';
import {useOpenNextStep} from './useOpenNextStep';

export function BookingContactScreen() {
  const assetsQuery = useAssets();
  const {asset, contact} = useBooking();
  return (
    <BookingStep>
      <QueryView query={assetsQuery} skeleton={<ListCardSkeleton rowCount={3} tileSize={0} />}>
        {() => asset && contact && <ContactForm assetId={asset.id} contact={contact} />}
      </QueryView>
    </BookingStep>
  );
}

type ContactFormProps = {assetId: string; contact: BookingContact};

function ContactForm({assetId, contact}: ContactFormProps) {
  const {t} = useTranslation();
  const openNextStep = useOpenNextStep('BookingReview');
  const form = useForm({defaultValues: contact, resolver: zodResolver(contactSchema)});
  useDraftSync(form, contact, ({address: {line, city, postcode}, contactPhone}, changedFieldName) =>
    updateBookingDraft(
      changedFieldName === 'contactPhone'
        ? {contactPhone}
        : {
            typedAddresses: {
              ...readBookingDraft().typedAddresses,
              [assetId]: {line, city, postcode},
            },
          },
    ),
  );

  return (
    <FormProvider {...form}>
      <ScreenScrollView>
        <StepHeading title={t('booking.contact.title')} />
        <Card>
          <AddressFields />
          {contact.address.lat !== undefined && (
            <IconLabel
              icon="map-marker-check-outline"
              variant="caption"
              color="success"
              text={t('booking.contact.pinIncluded')}
            />
          )}
        </Card>
        <Card>
          <TextField
            control={form.control}
            name="contactPhone"
            label={t('booking.contact.phone')}
            hint={t('booking.contact.phoneHint')}
            icon="phone-outline"
            keyboardType="phone-pad"
            autoComplete="tel"
            returnKeyType="done"
          />
        </Card>
        <IconLabel icon="information-outline" text={t('booking.contact.note')} />
      </ScreenScrollView>
      <StepFooter onPress={form.handleSubmit(openNextStep)} />
    </FormProvider>
  );
}
