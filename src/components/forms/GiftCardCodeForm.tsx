import {zodResolver} from '@hookform/resolvers/zod';
import {callableSchemas} from '@permea/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet} from 'react-native';
import {useAction} from '../../hooks/useAction';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDependencies} from '../../platform/dependencies';
import {callFunction} from '../../services/callables';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import {formatGiftCardCode} from '../../utils/giftCardCode';
import {Button} from '../controls/Button';
import {ActionHint} from '../feedback/ActionHint';
import {TextField} from './TextField';

type Props = {onClaimed: (giftCardId: string) => void; autoFocus?: boolean};

export function GiftCardCodeForm({onClaimed, autoFocus}: Props) {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const isOnline = useIsOnline();
  const form = useForm({
    defaultValues: {code: ''},
    resolver: zodResolver(callableSchemas.claimGiftCard.input),
  });

  const showFieldError = (message: string) => form.setError('code', {message}, {shouldFocus: true});
  const claimAction = useAction(
    async (code: string) => {
      const {giftCardId} = await callFunction(firebase, 'claimGiftCard', {code});
      form.reset();
      Keyboard.dismiss();
      onClaimed(giftCardId);
    },
    {
      gift_card_not_found: showFieldError,
      gift_card_claimed: showFieldError,
      gift_card_expired: showFieldError,
      gift_card_used_up: showFieldError,
      rate_limited: showFieldError,
    },
  );
  const submitForm = form.handleSubmit(({code}) => {
    // Not awaited: handleSubmit would mark the reset form as submitted and validate each keystroke.
    claimAction.run(code);
  });

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={t('giftCards.code')}
        placeholder="XXXX XXXX XXXX XXXX"
        formatText={formatGiftCardCode}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // Android's default keyboard composes words, and repeats text that the app has rewritten.
        keyboardType={Platform.select({android: 'visible-password', ios: 'ascii-capable'})}
        returnKeyType="done"
        onSubmitEditing={isOnline ? submitForm : undefined}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.code}
      />
      <Button
        label={t('giftCards.add')}
        isBusy={claimAction.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
      {!isOnline && <ActionHint message={t('giftCards.offline')} />}
    </>
  );
}

const styles = StyleSheet.create({
  code: {letterSpacing: 1.5},
});
