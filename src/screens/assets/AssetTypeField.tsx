import {ASSET_TYPES} from '@permea/domain';
import {useImperativeHandle} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AssetArt} from '../../components/artwork/AssetArt';
import {RadioCard} from '../../components/controls/RadioCard';
import {AppText} from '../../components/display/AppText';
import {FieldError} from '../../components/forms/FieldError';
import {spacing} from '../../theme/metrics';
import type {AssetFormValues} from './assetFormValues';

type Props = {
  /** Called when a submit finds this to be the first invalid field. */
  onFocusRequest: () => void;
};

export function AssetTypeField({onFocusRequest}: Props) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController<AssetFormValues, 'type'>({name: 'type'});
  useImperativeHandle(ref, () => ({focus: onFocusRequest}));

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('assets.fields.type')}</AppText>
      <View role="radiogroup" aria-label={t('assets.fields.type')} style={styles.options}>
        {ASSET_TYPES.map(type => (
          <RadioCard
            key={type}
            isSelected={type === value}
            onPress={() => onChange(type)}
            style={[styles.option, {minWidth: 80 * fontScale}]}
          >
            <AssetArt type={type} size={58} />
            <AppText variant="caption" weight={500} align="center">
              {t(`common.assetTypes.${type}`)}
            </AppText>
          </RadioCard>
        ))}
      </View>
      {fieldState.invalid && <FieldError message={t('assets.form.typeRequired')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.xs,
  },
});
