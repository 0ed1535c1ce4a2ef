export { VerificationQueueScreen as default } from '@/components/moderation/VerificationQueueScreen';
