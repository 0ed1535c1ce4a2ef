export { ReportListScreen as default } from '@/components/traffic/ReportListScreen';
