import { Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { ArticleViewProps } from '@/lib/services/articleView';

const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i;

/** Lets the web view load only the article itself, which it reports as `about:blank`. */
function handleNavigation({ url }: { url: string }): boolean {
  // Opening fails where no app handles the scheme, such as `tel:` on a tablet.
  if (EXTERNAL_URL_PATTERN.test(url)) Linking.openURL(url).catch(() => undefined);
  return url.startsWith('about:blank');
}

export function ArticleView({ html, title }: ArticleViewProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      decelerationRate={0.998}
      // The document already applies the system text size, which Android would apply again.
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
