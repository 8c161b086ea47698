import {TEXT_LIMITS} from '@permea/domain';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {Card} from '../../components/display/Card';
import {AddressFields} from '../../components/forms/AddressFields';
import {TextField} from '../../components/forms/TextField';
import {Columns} from '../../components/layout/Columns';
import type {AssetFormValues} from './assetFormValues';
import {InstallDateField} from './InstallDateField';
import {ServiceIntervalField} from './ServiceIntervalField';

export function AssetDetailFields() {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<AssetFormValues>();

  function getFieldProps(name: keyof AssetFormValues & keyof typeof TEXT_LIMITS) {
    return {control, name, label: t(`assets.fields.${name}`), characterLimit: TEXT_LIMITS[name]};
  }

  return (
    <Card>
      <TextField
        {...getFieldProps('nickname')}
        hasCounter
        placeholder={t('assets.form.nicknamePlaceholder')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('brand')}
      />
      <Columns>
        <TextField
          {...getFieldProps('brand')}
          isOptional
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('model')}
        />
        <TextField
          {...getFieldProps('model')}
          isOptional
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('serialNumber')}
        />
      </Columns>
      <TextField
        {...getFieldProps('serialNumber')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('locationNote')}
      />
      <InstallDateField />
      <TextField
        {...getFieldProps('locationNote')}
        isOptional
        placeholder={t('assets.form.locationNotePlaceholder')}
        returnKeyType="done"
      />
    </Card>
  );
}

export function AssetServiceFields() {
  const {t} = useTranslation();
  const {
    field: {value: hasAddress, onChange: setHasAddress},
  } = useController<AssetFormValues, 'hasAddress'>({name: 'hasAddress'});
  return (
    <Card>
      <ServiceIntervalField />
      <SwitchRow label={t('assets.form.hasAddress')} isOn={hasAddress} onChange={setHasAddress} />
      {hasAddress && <AddressFields />}
    </Card>
  );
}
