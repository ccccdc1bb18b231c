import type { WebPageProps } from '@raseef/mobile/src/services/WebPage';
import type { ReactElement } from 'react';

export function BrowserWebPage({ url, title, isEmbed, onLoad }: WebPageProps): ReactElement {
  return (
    <iframe
      src={url}
      title={title}
      sandbox="allow-scripts allow-same-origin allow-forms"
      allow="fullscreen"
      referrerPolicy={isEmbed ? 'strict-origin' : 'no-referrer'}
      onLoad={() => onLoad(url)}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
