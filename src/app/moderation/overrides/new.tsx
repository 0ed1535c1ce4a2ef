export { NewOverrideScreen as default } from '@/components/moderation/NewOverrideScreen';
