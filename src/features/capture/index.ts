export { CaptureScreen } from './CaptureScreen';
export { useSampleProject, type SampleProject } from './useSampleProject';
