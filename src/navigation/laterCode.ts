// Everything that the shelf can do without. It is one chunk in a browser, because whatever two
// chunks shared would be loaded with the page.
export { AboutScreen } from '@/components/screens/about/AboutScreen';
export { GateScreen } from '@/components/screens/gate/GateScreen';
export { GrownupsScreen } from '@/components/screens/grownups/GrownupsScreen';
export { LanguageScreen } from '@/components/screens/language/LanguageScreen';
export { PlansScreen } from '@/components/screens/plans/PlansScreen';
export { PlaytimeScreen } from '@/components/screens/playtime/PlaytimeScreen';
export { ProfilesScreen } from '@/components/screens/profiles/ProfilesScreen';
export { SelectionScreen } from '@/components/screens/selection/SelectionScreen';
export { SetupScreen } from '@/components/screens/setup/SetupScreen';
export { SoundScreen } from '@/components/screens/sound/SoundScreen';
export { ToyScreen } from '@/components/screens/toy/ToyScreen';
export { warmingSteps } from '@/components/screens/toy/warmingSteps';
