import { guarded } from '@/navigation/guarded';

export default guarded(null, () => null);
