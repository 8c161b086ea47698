import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {IconLabel} from '../display/IconLabel';

type Props = {message: string};

export function FieldError({message}: Props) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <IconLabel icon="alert-circle-outline" text={message} color="danger" variant="label" />;
}
