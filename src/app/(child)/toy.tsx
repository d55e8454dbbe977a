import { ToyScreen } from '@/components/screens/toy/ToyScreen';
import { guarded } from '@/navigation/guarded';

export default guarded('toy', ToyScreen);
