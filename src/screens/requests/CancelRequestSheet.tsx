import {zodResolver} from '@hookform/resolvers/zod';
import type {ServiceRequest} from '@permea/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Button} from '../../components/controls/Button';
import {ActionHint} from '../../components/feedback/ActionHint';
import {Sheet} from '../../components/overlays/Sheet';
import {useAction} from '../../hooks/useAction';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useFormDraft} from '../../hooks/useFormDraft';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDependencies} from '../../platform/dependencies';
import {callFunction} from '../../services/callables';
import {removeDraft} from '../../store/draftStore';
import {CallProviderButton} from './CallProviderButton';
import {
  cancelDraftSchema,
  cancelFormSchema,
  type CancelFormOutput,
  type CancelFormValues,
} from './cancelFormValues';
import {CancelReasonFields} from './CancelReasonFields';
import {useIsVisitMissed} from './useIsVisitMissed';

type Props = {request: ServiceRequest; isVisible: boolean; onClose: () => void};

export function CancelRequestSheet({request, isVisible, onClose}: Props) {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const {formatDate} = useDateFormatter();
  const isOnline = useIsOnline();
  const isVisitMissed = useIsVisitMissed(request);
  const form = useForm<CancelFormValues, unknown, CancelFormOutput>({
    defaultValues: {option: null, otherReason: ''},
    resolver: zodResolver(cancelFormSchema),
  });
  const draftKey = `cancel/${request.id}`;
  useFormDraft(form, draftKey, cancelDraftSchema);

  const cancelAction = useAction(async ({option, otherReason}: CancelFormOutput) => {
    const cancelReason = option === 'other' ? otherReason : t(`requests.cancel.reasons.${option}`);
    await callFunction(firebase, 'cancelBooking', {requestId: request.id, cancelReason});
    removeDraft(draftKey);
    onClose();
    AccessibilityInfo.announceForAccessibility(t('requests.timeline.customer.cancelled'));
  });

  // Both branches return a `Sheet`, so that the open Modal stays mounted when work starts.
  if (request.status === 'in_progress' || request.status === 'completed') {
    return (
      <Sheet
        isVisible={isVisible}
        title={t('requests.cancel.workStartedTitle')}
        message={t('requests.cancel.workStartedMessage')}
        onClose={onClose}
      >
        <Button label={t('requests.cancel.backToRequest')} onPress={onClose} />
        <CallProviderButton />
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible={isVisible}
      title={t('requests.cancel.title')}
      message={
        isVisitMissed
          ? t('requests.cancel.missedVisitMessage')
          : t('requests.cancel.message', {date: formatDate(request.slotStart, 'mediumWeekday')})
      }
      onClose={onClose}
    >
      <CancelReasonFields control={form.control} />
      <Button
        variant="danger"
        label={t('requests.actions.cancel')}
        isBusy={cancelAction.isPending}
        isDisabled={!isOnline}
        onPress={form.handleSubmit(values => cancelAction.run(values))}
      />
      {!isOnline && <ActionHint message={t('requests.cancel.connectToCancel')} />}
      <Button
        variant="secondary"
        label={t('requests.cancel.keep')}
        isDisabled={cancelAction.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
