import { RestScreen } from '@/components/screens/rest/RestScreen';
import { guarded } from '@/navigation/guarded';

export default guarded('rest', RestScreen);
