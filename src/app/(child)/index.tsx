import { ShelfScreen } from '@/components/screens/shelf/ShelfScreen';
import { guarded } from '@/navigation/guarded';

export default guarded('home', ShelfScreen);
