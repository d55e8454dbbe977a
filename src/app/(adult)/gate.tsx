import { adultScreen } from '@/screens/adultScreen';
import { guarded } from '@/screens/guarded';

export default guarded('gate', adultScreen('GateScreen'));
