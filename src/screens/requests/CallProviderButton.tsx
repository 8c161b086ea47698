import {Button} from '../../components/controls/Button';
import {useProviderCall} from '../../hooks/useProviderCall';

export function CallProviderButton() {
  const call = useProviderCall();
  return call && <Button variant="secondary" icon="phone-outline" {...call} />;
}
