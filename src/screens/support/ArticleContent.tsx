import type {Article} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useBottomInset} from '../../components/layout/contentInsets';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useDependencies} from '../../platform/dependencies';
import {useTheme} from '../../theme/theme';
import {isAllowedLinkUrl} from '../../utils/html';
import {joinDetails} from '../../utils/text';
import {createArticleDocument} from './articleDocument';
import {createArticleStyles} from './articleStyles';

type Props = {article: Article};

export function ArticleContent({article: {title, body, assetType, updatedAt}}: Props) {
  const {t} = useTranslation();
  const {HtmlView} = useDependencies();
  const {formatDate} = useDateFormatter();
  const {fontScale} = useWindowDimensions();
  const theme = useTheme();
  const bottomInset = useBottomInset();
  const openUrl = useOpenUrl();

  const html = createArticleDocument({
    title,
    subtitle: joinDetails(
      assetType && t(`common.assetTypes.${assetType}`),
      t('support.article.updated', {date: formatDate(updatedAt, 'shortDate')}),
    ),
    bodyHtml: body,
    css: createArticleStyles({theme, fontScale, bottomInset}),
  });

  function handleLinkPress(url: string): void {
    if (isAllowedLinkUrl(url)) {
      openUrl(url);
    }
  }

  return <HtmlView html={html} accessibilityLabel={title} onLinkPress={handleLinkPress} />;
}
