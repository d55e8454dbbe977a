import { guarded } from '@/screens/guarded';
import { RestScreen } from '@/screens/rest/RestScreen';

export default guarded('rest', RestScreen);
