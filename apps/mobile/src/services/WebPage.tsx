import { isHttpsUrl } from '@raseef/shared';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';

export interface WebPageProps {
  /** An https URL. */
  url: string;
  title: string;
  /** Loads `url` in a frame, as embedded video players require. */
  isEmbed?: boolean;
  onLoad: (currentUrl: string) => void;
  onError: () => void;
}

/** YouTube refuses an embed without a referrer, which must be https:// plus the app's id. */
function createEmbedSource(url: string): { html: string; baseUrl: string } {
  return {
    baseUrl: `https://${Constants.expoConfig?.android?.package}`,
    html: `<!doctype html><meta name="viewport" content="width=device-width">
<iframe src="${encodeURI(url)}" allow="autoplay; fullscreen" allowfullscreen
  style="position:fixed;top:0;left:0;width:100%;height:100%;border:0"></iframe>`,
  };
}

export function WebPage({
  url,
  title,
  isEmbed = false,
  onLoad,
  onError,
}: WebPageProps): ReactElement {
  const [openedUrl, setOpenedUrl] = useState<string>();
  const source =
    isEmbed && openedUrl === undefined ? createEmbedSource(url) : { uri: openedUrl ?? url };

  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const hasLoadedRef = useRef(false);

  // Android's Back returns to the site's previous page before it leaves the screen.
  useEffect(() => {
    if (!canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  return (
    <WebView
      ref={webViewRef}
      aria-label={title}
      source={source}
      incognito
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      allowsBackForwardNavigationGestures
      // A URL outside originWhitelist is handed to the system without consulting the callback below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        isHttpsUrl(request.url) ||
        request.url === 'about:blank' ||
        (!request.isTopFrame && request.url === 'about:srcdoc')
      }
      // Links that open a new window bypass onShouldStartLoadWithRequest on Android.
      onOpenWindow={({ nativeEvent }) => {
        if (isHttpsUrl(nativeEvent.targetUrl)) setOpenedUrl(nativeEvent.targetUrl);
      }}
      onNavigationStateChange={(state) => {
        setCanGoBack(state.canGoBack);
        if (state.loading) return;
        hasLoadedRef.current = true;
        onLoad(state.url);
      }}
      onError={onError}
      // Later HTTP errors, such as a rejected form, are the site's to show.
      onHttpError={() => {
        if (!hasLoadedRef.current) onError();
      }}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
