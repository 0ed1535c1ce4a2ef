export { ArticleReaderScreen as default } from '@/components/articles/ArticleReaderScreen';
