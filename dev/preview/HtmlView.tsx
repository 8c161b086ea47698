import type {SyntheticEvent} from 'react';
import type {HtmlViewProps} from '../../src/platform/componentProps';

// The document's own @font-face rules name files that exist only on a phone.
const fontFaces = Object.entries({400: 'Regular', 500: 'Medium', 600: 'SemiBold'}).map(
  ([weight, styleName]) => {
    const url = new URL(`../../src/assets/fonts/Outfit-${styleName}.ttf`, import.meta.url);
    return new FontFace('Outfit', `url(${url})`, {weight});
  },
);

export function HtmlView({html, accessibilityLabel, onLinkPress}: HtmlViewProps) {
  function handleClick(event: MouseEvent): void {
    const link = (event.target as Element).closest('a');
    if (link) {
      event.preventDefault();
      onLinkPress(link.href);
    }
  }

  function handleLoad({currentTarget: {contentDocument}}: SyntheticEvent<HTMLIFrameElement>): void {
    contentDocument?.addEventListener('click', handleClick);
    fontFaces.forEach(fontFace => contentDocument?.fonts.add(fontFace));
  }

  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      // Scripts stay disabled; the same origin lets this component intercept links.
      sandbox="allow-same-origin"
      onLoad={handleLoad}
      style={{flex: 1, border: 0}}
    />
  );
}
