import {addressSchema, assetInputSchema, assetTypeSchema, type AssetInput} from '@permea/domain';
import * as z from 'zod';
import {getChangedValues} from '../../utils/getChangedValues';

const assetFormValuesSchema = z.object({
  type: assetTypeSchema.nullable(),
  nickname: z.string(),
  brand: z.string(),
  model: z.string(),
  serialNumber: z.string(),
  installDate: z.string().nullable(),
  locationNote: z.string(),
  // Null follows the type's default.
  serviceIntervalMonths: z.number().nullable(),
  hasAddress: z.boolean(),
  address: addressSchema,
});
export type AssetFormValues = z.infer<typeof assetFormValuesSchema>;

export const assetDraftSchema = assetFormValuesSchema.partial();

export function toAssetFormValues(asset: Partial<AssetInput>): AssetFormValues {
  return {
    type: asset.type ?? null,
    nickname: asset.nickname ?? '',
    brand: asset.brand ?? '',
    model: asset.model ?? '',
    serialNumber: asset.serialNumber ?? '',
    installDate: asset.installDate ?? null,
    locationNote: asset.locationNote ?? '',
    serviceIntervalMonths: asset.serviceIntervalMonths ?? null,
    hasAddress: asset.address !== undefined,
    address: {
      line: asset.address?.line ?? '',
      city: asset.address?.city ?? '',
      postcode: asset.address?.postcode ?? '',
    },
  };
}

// The typed address stays in the form while its switch is off, but is neither validated nor saved.
function toAssetFields({hasAddress, address, ...fields}: AssetFormValues): Record<string, unknown> {
  return {...fields, address: hasAddress ? address : null};
}

export const assetFormSchema = z.preprocess(toAssetFields, assetInputSchema);

export function getChangedKeys(
  values: AssetFormValues,
  defaultValues: AssetFormValues,
): (keyof AssetInput)[] {
  const changedFields = getChangedValues(toAssetFields(values), toAssetFields(defaultValues));
  return assetInputSchema.keyof().options.filter(key => key in changedFields);
}
