import {addressSchema, profileInputSchema, type ProfileInput} from '@permea/domain';
import * as z from 'zod';

const formValuesSchema = z.object({
  fullName: z.string(),
  phone: z.string(),
  address: addressSchema.omit({lat: true, lng: true}),
  pin: z.object({lat: z.number(), lng: z.number()}).nullable(),
});
export type ProfileFormValues = z.infer<typeof formValuesSchema>;

export const profileDraftSchema = formValuesSchema.partial();

export const profileFormSchema: z.ZodType<ProfileInput, ProfileFormValues> = profileInputSchema
  .extend({pin: formValuesSchema.shape.pin})
  .transform(({fullName, phone, address, pin}) => ({
    fullName,
    phone,
    address: {...address, ...pin},
  }));

export function toProfileFormValues({fullName, phone, address}: ProfileInput): ProfileFormValues {
  const {line, city, postcode, lat, lng} = address;
  return {
    fullName,
    phone,
    address: {line, city, postcode},
    pin: lat === undefined || lng === undefined ? null : {lat, lng},
  };
}
