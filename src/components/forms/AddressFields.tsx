import {TEXT_LIMITS} from '@permea/domain';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Columns} from '../layout/Columns';
import {TextField} from './TextField';

type Values = {address: {line: string; city: string; postcode: string}};

/** Edits the `address` of the enclosing `FormProvider`. */
export function AddressFields() {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<Values>();
  return (
    <>
      <TextField
        control={control}
        name="address.line"
        label={t('common.address.line')}
        characterLimit={TEXT_LIMITS.addressLine}
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address.city')}
      />
      <Columns>
        <TextField
          control={control}
          name="address.city"
          label={t('common.address.city')}
          characterLimit={TEXT_LIMITS.city}
          textContentType="addressCity"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('address.postcode')}
        />
        <TextField
          control={control}
          name="address.postcode"
          label={t('common.address.postcode')}
          characterLimit={TEXT_LIMITS.postcode}
          autoComplete="postal-code"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Columns>
    </>
  );
}
