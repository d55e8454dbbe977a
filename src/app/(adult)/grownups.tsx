import { laterScreen } from '@/navigation/later';

export default laterScreen('GrownupsScreen');
