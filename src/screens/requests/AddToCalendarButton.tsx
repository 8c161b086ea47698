import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/controls/IconButton';
import {useAction} from '../../hooks/useAction';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDependencies} from '../../platform/dependencies';
import {callFunction} from '../../services/callables';
import {shareGeneratedFile} from '../../services/files';

type Props = {requestId: string};

export function AddToCalendarButton({requestId}: Props) {
  const {t} = useTranslation();
  const {firebase, fileClient} = useDependencies();
  const isOnline = useIsOnline();
  const shareAction = useAction(async () => {
    const file = await callFunction(firebase, 'getCalendarEvent', {requestId});
    await shareGeneratedFile(fileClient, file, 'text/calendar');
  });

  return (
    <IconButton
      icon="calendar-export-outline"
      variant="onGradient"
      accessibilityLabel={t('requests.actions.addToCalendar')}
      isBusy={shareAction.isPending}
      isDisabled={!isOnline}
      onPress={shareAction.run}
    />
  );
}
