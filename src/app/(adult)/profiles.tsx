import { adultScreen } from '@/navigation/adultScreen';

export default adultScreen('ProfilesScreen');
