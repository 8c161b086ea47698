import {formatLocality, type Address, type Provider, type User} from '@permea/domain';
import * as z from 'zod';
import {getAssetNickname} from '../../firestore/requestAssets';
import {getServiceLabel, type BillDetails} from '../billDetails';
import {formatInvoiceDate} from './formatInvoiceDate';

const textSectionSchema = z.object({heading: z.string(), text: z.string()});
export type TextSection = z.infer<typeof textSectionSchema>;

/** The text that names an invoice's provider, customer and equipment. */
export const invoicePartiesSchema = z.object({
  providerName: z.string(),
  providerDetails: z.string(),
  sections: z.array(textSectionSchema),
});
export type InvoiceParties = z.infer<typeof invoicePartiesSchema>;

type PartiesSource = BillDetails & {provider: Provider; user: User | undefined};

function joinLines(lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatAddress(address: Address): string {
  return joinLines([address.line, formatLocality(address)]);
}

function createSections({provider, user, request, asset}: PartiesSource): TextSection[] {
  const sections: TextSection[] = [];
  if (user) {
    const lines = [user.fullName, formatAddress(user.address), user.email, user.phone];
    sections.push({heading: 'Billed to', text: joinLines(lines)});
  }
  if (request) {
    const lines = [
      getServiceLabel(request),
      `${request.reference}, ${formatInvoiceDate(provider, request.slotStart)}`,
      getAssetNickname(request, asset),
      [asset?.brand, asset?.model].filter(Boolean).join(' '),
      asset?.serialNumber && `Serial number ${asset.serialNumber}`,
    ];
    sections.push(
      {heading: 'Service address', text: formatAddress(request.address)},
      {heading: 'Service', text: joinLines(lines)},
    );
  }
  return sections;
}

export function createInvoiceParties(source: PartiesSource): InvoiceParties {
  const {provider} = source;
  return {
    providerName: provider.name,
    providerDetails: joinLines([
      provider.address,
      [provider.supportPhone, provider.supportEmail].filter(Boolean).join(' · '),
      provider.taxId && `Tax ID ${provider.taxId}`,
    ]),
    sections: createSections(source),
  };
}
