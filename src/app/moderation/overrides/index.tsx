export { OverrideListScreen as default } from '@/components/moderation/OverrideListScreen';
