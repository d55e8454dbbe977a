// Everything a grown-up sees loads as one chunk, so the shelf starts without it.
export { GateScreen } from '@/components/screens/gate/GateScreen';
export { SetupScreen } from '@/components/screens/setup/SetupScreen';

export { AboutScreen } from '@/components/screens/about/AboutScreen';
export { GrownupsScreen } from '@/components/screens/grownups/GrownupsScreen';
export { LanguageScreen } from '@/components/screens/language/LanguageScreen';
export { PlansScreen } from '@/components/screens/plans/PlansScreen';
export { PlaytimeScreen } from '@/components/screens/playtime/PlaytimeScreen';
export { ProfilesScreen } from '@/components/screens/profiles/ProfilesScreen';
export { SoundScreen } from '@/components/screens/sound/SoundScreen';
export { SelectionScreen } from '@/components/screens/selection/SelectionScreen';
