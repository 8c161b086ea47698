import {zodResolver} from '@hookform/resolvers/zod';
import {descriptionSchema, TEXT_LIMITS} from '@permea/domain';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, type ComponentRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, type ScrollView} from 'react-native';
import * as z from 'zod';
import {TextField} from '../../components/forms/TextField';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {updateBookingDraft} from '../../store/bookingDraft';
import {BookingStep} from './BookingStep';
import {GuideSuggestion} from './GuideSuggestion';
import {ServiceTypeOptions} from './ServiceTypeOptions';
import {StepFooter} from './StepFooter';
import {StepHeading} from './StepHeading';
import {useBooking} from './useBooking';
import {useDraftSync} from './useDraftSync';
import {useOpenNextStep} from './useOpenNextStep';

const formSchema = z.object({description: descriptionSchema});

export function BookingServiceScreen() {
  const {t} = useTranslation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const {draft, asset} = useBooking();
  const {serviceType, description = ''} = draft;
  const openNextStep = useOpenNextStep('BookingSlot');
  const form = useForm({defaultValues: {description}, resolver: zodResolver(formSchema)});
  useDraftSync(form, {description}, values =>
    updateBookingDraft({description: values.description ?? ''}),
  );

  // iOS does not scroll a focused multiline input into view.
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        scrollViewRef.current?.scrollToEnd(),
      );
      return () => subscription.remove();
    }, []),
  );

  return (
    <BookingStep>
      <ScreenScrollView ref={scrollViewRef}>
        <StepHeading title={t('booking.service.title')} />
        <ServiceTypeOptions
          selectedType={serviceType}
          onSelect={selectedType => updateBookingDraft({serviceType: selectedType})}
        />
        <TextField
          control={form.control}
          name="description"
          label={t('booking.service.description')}
          placeholder={t('booking.service.descriptionPlaceholder')}
          characterLimit={TEXT_LIMITS.description}
          isOptional
          hasCounter
          multiline
        />
        {serviceType === 'repair' && asset && (
          <GuideSuggestion assetType={asset.type} description={description} />
        )}
      </ScreenScrollView>
      <StepFooter
        isDisabled={serviceType === undefined}
        onPress={form.handleSubmit(openNextStep)}
      />
    </BookingStep>
  );
}
