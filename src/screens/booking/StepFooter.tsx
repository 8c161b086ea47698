import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {ActionHint} from '../../components/feedback/ActionHint';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {useIsOnline} from '../../hooks/useIsOnline';

type Props = {
  onPress: () => void;
  label?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  offlineHint?: string;
  /** Notices above the button, where they show at any scroll position. */
  children?: ReactNode;
};

export function StepFooter({onPress, label, isDisabled, isBusy, offlineHint, children}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScreenFooter>
      {children}
      <Button
        label={label ?? t('booking.continue')}
        isDisabled={isDisabled || !isOnline}
        isBusy={isBusy}
        onPress={onPress}
      />
      {!isOnline && <ActionHint message={offlineHint ?? t('common.offline.connectToBook')} />}
    </ScreenFooter>
  );
}
