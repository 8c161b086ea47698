import {DEFAULT_SERVICE_INTERVAL_MONTHS, MAX_SERVICE_INTERVAL_MONTHS} from '@permea/domain';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/controls/IconButton';
import {AppText} from '../../components/display/AppText';
import {FieldFrame} from '../../components/forms/FieldFrame';
import type {AssetFormValues} from './assetFormValues';

export function ServiceIntervalField() {
  const {t} = useTranslation();
  const type = useWatch<AssetFormValues, 'type'>({name: 'type'});
  const {
    field: {value, onChange},
  } = useController<AssetFormValues, 'serviceIntervalMonths'>({name: 'serviceIntervalMonths'});
  const intervalMonths = value ?? DEFAULT_SERVICE_INTERVAL_MONTHS[type ?? 'ro_system'];

  return (
    <FieldFrame
      label={t('assets.form.interval')}
      hint={t('assets.form.intervalHint')}
      isFocused={false}
      trailing={
        <>
          <IconButton
            icon="minus"
            variant="plain"
            accessibilityLabel={t('assets.form.decreaseInterval')}
            isDisabled={intervalMonths <= 1}
            onPress={() => onChange(intervalMonths - 1)}
          />
          <IconButton
            icon="plus"
            variant="plain"
            accessibilityLabel={t('assets.form.increaseInterval')}
            isDisabled={intervalMonths >= MAX_SERVICE_INTERVAL_MONTHS}
            onPress={() => onChange(intervalMonths + 1)}
          />
        </>
      }
    >
      <AppText variant="strong" weight={400} aria-live="polite">
        {t('assets.form.intervalValue', {count: intervalMonths})}
      </AppText>
    </FieldFrame>
  );
}
