import { guarded } from '@/screens/guarded';
import { ShelfScreen } from '@/screens/shelf/ShelfScreen';

export default guarded('home', ShelfScreen);
