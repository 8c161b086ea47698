import {AppText} from '../display/AppText';

type Props = {message: string};

/** States why the button above it is disabled. */
export function ActionHint({message}: Props) {
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {message}
    </AppText>
  );
}
