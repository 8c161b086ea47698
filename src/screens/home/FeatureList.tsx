import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/display/Card';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';

const FEATURES = [
  {key: 'booking', icon: 'calendar-check-outline', variant: 'primary'},
  {key: 'timeline', icon: 'timeline-check-outline', variant: 'accent'},
  {key: 'bills', icon: 'receipt-text-outline', variant: 'active'},
] as const;

export function FeatureList() {
  const {t} = useTranslation();
  return (
    <ListCard>
      {FEATURES.map(({key, icon, variant}) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} variant={variant} />}
          title={t(`home.features.${key}.title`)}
          subtitle={t(`home.features.${key}.subtitle`)}
        />
      ))}
    </ListCard>
  );
}
