export { SuggestionScreen as default } from '@/components/reviews/forms/SuggestionScreen';
