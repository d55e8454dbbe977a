// Everything a grown-up sees loads as one chunk, so the shelf starts without it.
export { GateScreen } from '@/screens/gate/GateScreen';
export { SetupScreen } from '@/screens/setup/SetupScreen';

export { AboutScreen } from './AboutScreen';
export { GrownupsScreen } from './GrownupsScreen';
export { LanguageScreen } from './LanguageScreen';
export { PlansScreen } from './PlansScreen';
export { PlaytimeScreen } from './PlaytimeScreen';
export { ProfilesScreen } from './ProfilesScreen';
export { SoundScreen } from './SoundScreen';
export { ToysScreen } from './ToysScreen';
