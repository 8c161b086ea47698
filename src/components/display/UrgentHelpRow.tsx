import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

type Props = {subtitle: string};

export function UrgentHelpRow({subtitle}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon="water-alert-outline" variant="danger" />}
      title={t('common.urgentHelp')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('UrgentHelp')}
    />
  );
}
