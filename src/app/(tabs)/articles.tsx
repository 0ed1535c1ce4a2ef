export { ArticleListScreen as default } from '@/components/articles/ArticleListScreen';
