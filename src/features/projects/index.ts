export { HomeScreen } from './HomeScreen';
export type { CreateOption } from './ProjectTypeList';
export { useProjectList } from './useProjectList';
export type { ProjectStep } from './useProjectActions';
