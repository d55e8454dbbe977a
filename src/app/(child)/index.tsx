export { ShelfScreen as default } from '@/components/screens/shelf/ShelfScreen';
