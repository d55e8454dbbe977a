import { guarded } from '@/screens/guarded';
import { ToyScreen } from '@/screens/toy/ToyScreen';

export default guarded('toy', ToyScreen);
