export { CaseQueueScreen as default } from '@/components/moderation/CaseQueueScreen';
