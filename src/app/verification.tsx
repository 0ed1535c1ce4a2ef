export { VerificationScreen as default } from '@/components/reviews/forms/VerificationScreen';
