export { RvSetupScreen as default } from '@/components/vehicles/RvSetupScreen';
