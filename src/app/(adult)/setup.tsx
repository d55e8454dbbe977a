import { adultScreen } from '@/navigation/adultScreen';
import { guarded } from '@/navigation/guarded';

export default guarded('setup', adultScreen('SetupScreen'));
