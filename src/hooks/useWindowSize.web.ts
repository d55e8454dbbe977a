// In a browser the safe-area frame is measured once, and would miss a resize.
export { useWindowDimensions as useWindowSize } from 'react-native';
