export { SourcesScreen as default } from '@/components/account/SourcesScreen';
