import {useEffectEvent, useLayoutEffect, useRef} from 'react';
import type {HtmlViewProps} from '../../src/platform/componentProps';

// The document's own @font-face rules name files that exist only on a phone.
const fontFaces = Object.entries({400: 'Regular', 500: 'Medium', 600: 'SemiBold'}).map(
  ([weight, styleName]) => {
    const url = new URL(`../../src/assets/fonts/Outfit-${styleName}.ttf`, import.meta.url);
    return new FontFace('Outfit', `url(${url})`, {weight});
  },
);

export function HtmlView({html, accessibilityLabel, onLinkPress}: HtmlViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  const handleClick = useEffectEvent((event: MouseEvent): void => {
    const link = (event.target as Element).closest('a');
    if (link) {
      event.preventDefault();
      onLinkPress(link.href);
    }
  });

  // Unlike srcDoc, a synchronous write leaves no blank frame when the theme changes.
  useLayoutEffect(() => {
    const frameDocument = frameRef.current?.contentDocument as Document;
    frameDocument.write(html);
    frameDocument.close();
    frameDocument.addEventListener('click', handleClick);
    for (const fontFace of fontFaces) {
      fontFace.load();
      frameDocument.fonts.add(fontFace);
    }
  }, [html]);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      // Scripts stay disabled; the same origin lets this component write the document.
      sandbox="allow-same-origin"
      // Positioned like a View, so that the screen's gradient does not cover it.
      style={{position: 'relative', flex: 1, minHeight: 0, border: 0}}
    />
  );
}
