import { guarded } from '@/screens/guarded';
import { PickerScreen } from '@/screens/picker/PickerScreen';

export default guarded('picker', PickerScreen);
