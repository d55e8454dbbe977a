import { PickerScreen } from '@/components/screens/picker/PickerScreen';
import { guarded } from '@/navigation/guarded';

export default guarded('picker', PickerScreen);
