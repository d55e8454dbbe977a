// Edge-to-edge on Android 14 and older, `Dimensions` leaves out the system bars. The frame has them.
export { useSafeAreaFrame as useWindowSize } from 'react-native-safe-area-context';
