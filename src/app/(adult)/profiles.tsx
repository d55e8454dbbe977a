import { adultScreen } from '@/navigation/adultScreen';
import { guarded } from '@/navigation/guarded';

export default guarded('profiles', adultScreen('ProfilesScreen'));
