import {TEXT_LIMITS} from '@permea/domain';

/** Returns typical values or, with `hasLongText`, values of the greatest allowed length. */
export function createSampleText(hasLongText: boolean) {
  function fitText(text: string, field: keyof typeof TEXT_LIMITS) {
    return hasLongText ? text.padEnd(TEXT_LIMITS[field], ` ${text}`).trim() : text;
  }
  return {
    fitText,
    fullName: fitText('Asha Rao', 'fullName'),
    nickname: fitText('Kitchen RO', 'nickname'),
    technicianName: fitText('Daniel Okafor', 'nickname'),
    description: fitText('Low flow since Monday, and it hums too.', 'description'),
    address: {
      line: fitText('18 Lakeview Road', 'addressLine'),
      city: fitText('Springfield', 'city'),
      postcode: fitText('62704', 'postcode'),
    },
  };
}
