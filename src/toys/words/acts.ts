/** What a picture does when it comes alive. */
export type Act =
  'hop' | 'roam' | 'drive' | 'sail' | 'soar' | 'launch' | 'bounce' | 'dance' | 'shine' | 'rumble';

export const ACT_MS = 2800;

/** `x` and `y` are in the scene's units, which is 300 wide. */
export interface Pose {
  x: number;
  y: number;
  turn: number;
  widen: number;
  heighten: number;
}

/** The pose when `time`, from 0 to 1, of an act has passed. Pictures face left. */
export function poseAt(act: Act, time: number): Pose {
  'worklet';
  const pose = { x: 0, y: 0, turn: 0, widen: 1, heighten: 1 };
  if (time <= 0 || time >= 1) return pose;
  const lap = 2 * Math.PI * time;
  const ease = Math.min(1, 3 * Math.sin(Math.PI * time));
  // Off one side and back on at the other.
  const away = time < 0.5 ? -((2 * time) ** 2) : (2 - 2 * time) ** 2;

  if (act === 'hop' || act === 'roam') {
    pose.x = -52 * Math.sin(lap);
    // A paper puppet turns round by flipping over.
    pose.widen = Math.max(-1, Math.min(1, 4 * Math.cos(lap)));
  }
  if (act === 'hop' || act === 'dance') {
    const air = Math.abs(Math.sin(4 * lap));
    pose.y = -(act === 'hop' ? 24 : 12) * air;
    pose.heighten = 1 + 0.12 * (air - 0.6) * ease;
  }
  if (act === 'dance') pose.turn = 13 * Math.sin(4 * lap);
  if (act === 'roam') {
    pose.y = -18 * Math.sin(2 * lap);
    pose.turn = 6 * Math.sin(6 * lap);
  }
  if (act === 'drive' || act === 'sail' || act === 'soar') pose.x = 240 * away;
  if (act === 'drive') pose.y = -2.5 * Math.abs(Math.sin(9 * lap));
  if (act === 'sail') pose.turn = 8 * Math.sin(3 * lap);
  if (act === 'soar') {
    pose.y = -70 * away * away;
    pose.turn = -22 * away;
  }
  if (act === 'launch') {
    pose.y = -220 * Math.abs(away);
    pose.x = 2 * Math.sin(16 * lap);
  }
  if (act === 'bounce') {
    pose.y = -46 * Math.abs(Math.sin(2.5 * lap)) * (1 - 0.7 * time);
    pose.turn = -360 * time * (2 - time);
  }
  if (act === 'shine') {
    pose.widen = pose.heighten = 1 + 0.16 * Math.sin(1.5 * lap) ** 2;
    pose.turn = 12 * Math.sin(lap);
  }
  if (act === 'rumble') {
    pose.x = 3 * Math.sin(14 * lap) * ease;
    pose.heighten = 1 + 0.1 * Math.sin(3 * lap);
    pose.widen = 1 - 0.06 * Math.sin(3 * lap);
    pose.y = -7 * Math.sin(3 * lap);
  }
  return pose;
}
