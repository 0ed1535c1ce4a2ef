export { SuggestionQueueScreen as default } from '@/components/moderation/SuggestionQueueScreen';
