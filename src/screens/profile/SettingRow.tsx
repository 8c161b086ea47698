import {AppText} from '../../components/display/AppText';
import {Icon, type IconName} from '../../components/display/Icon';
import {ListRow} from '../../components/display/ListRow';

type Props = {icon: IconName; title: string; value?: string; onPress: () => void};

export function SettingRow({icon, title, value, onPress}: Props) {
  return (
    <ListRow
      leading={<Icon name={icon} color="primary" />}
      title={title}
      trailing={!!value && <AppText color="textMuted">{value}</AppText>}
      hasChevron
      onPress={onPress}
    />
  );
}
