/** Shows an HTML document with scripts off, and opens its links outside the app. */
export interface ArticleViewProps {
  html: string;
  title: string;
}
