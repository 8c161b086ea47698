import type {Address} from '@permea/domain';
import {fillField, pressButton, pressRadio} from './actions';

export async function fillAddress({line, city, postcode}: Address) {
  await fillField('Street address', line);
  await fillField('City', city);
  await fillField('Postcode', postcode);
}

export async function fillRequiredAssetFields(nickname: string) {
  await pressRadio('Skid');
  await fillField('Nickname', nickname);
}

export async function addAsset(nickname: string) {
  await pressButton('Add asset');
  await fillRequiredAssetFields(nickname);
  await pressButton('Save asset');
}
