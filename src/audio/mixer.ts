import { AppState } from 'react-native';

import { Channels } from './channels';
import { loadPlayer } from './player';
import { PlayerPool } from './playerPool';

/** The app's one mixer, as in `mixer.effect(sounds.lock_chime)`. Silent until given its levels. */
export const mixer = new Channels(new PlayerPool((source, loops) => loadPlayer(source, loops)));

AppState.addEventListener('change', (state) => mixer.setAwake(state === 'active'));
