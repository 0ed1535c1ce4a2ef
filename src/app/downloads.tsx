export { DownloadsScreen as default } from '@/components/packs/DownloadsScreen';
