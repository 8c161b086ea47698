import {ListCard} from '../../components/display/Card';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';

type Props = {message: string};

/** Replaces an uncached section with one row, so that the cached sections stay in view. */
export function OfflineSection({message}: Props) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="cloud-off-outline" variant="neutral" />}
        title={message}
        titleColor="textMuted"
      />
    </ListCard>
  );
}
