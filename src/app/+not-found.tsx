import { guarded } from '@/screens/guarded';

export default guarded(null, () => null);
