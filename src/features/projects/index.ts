export { HomeScreen } from './HomeScreen';
export type { CreateOption } from './ProjectTypeList';
export type { ProjectStep } from './useProjectActions';
