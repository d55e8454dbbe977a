import { adultScreen } from '@/navigation/adultScreen';
import { guarded } from '@/navigation/guarded';

export default guarded('playtime', adultScreen('PlaytimeScreen'));
