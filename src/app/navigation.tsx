export { NavigationErrorScreen as ErrorBoundary } from '@/components/guidance/NavigationErrorScreen';
export { NavigationScreen as default } from '@/components/guidance/NavigationScreen';
