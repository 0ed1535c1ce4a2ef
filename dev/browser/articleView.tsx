import type { ArticleViewProps } from '@/lib/services/articleView';

export function ArticleView({ html, title }: ArticleViewProps) {
  return (
    <iframe
      title={title}
      srcDoc={html.replace('<head>', '<head><base target="_blank">')}
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      style={{ flex: 1, border: 0 }}
    />
  );
}
