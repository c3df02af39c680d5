export { CalibrationScreen } from './CalibrationScreen';
