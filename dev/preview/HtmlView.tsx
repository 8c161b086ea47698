import type {HtmlViewProps} from '../../src/platform/componentProps';

export function HtmlView({html, accessibilityLabel, onLinkPress}: HtmlViewProps) {
  function handleClick(event: MouseEvent): void {
    const link = (event.target as Element).closest('a');
    if (link) {
      event.preventDefault();
      onLinkPress(link.href);
    }
  }

  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      // Scripts stay disabled; the same origin lets this component intercept links.
      sandbox="allow-same-origin"
      onLoad={event => event.currentTarget.contentDocument?.addEventListener('click', handleClick)}
      style={{flex: 1, border: 0}}
    />
  );
}
