import type {AssetType} from '@permea/domain';

type Props = {assetType: AssetType; description: string};

export function GuideSuggestion(_props: Props) {
  return null;
}
