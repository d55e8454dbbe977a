export { RestScreen as default } from '@/components/screens/rest/RestScreen';
