export const PROJECTS_DIRECTORY = 'projects';

interface ProjectTable {
  readonly name: string;
  readonly projectIdColumn: string;
  /** Columns that hold the path of a file in the project's directory. */
  readonly pathColumns: readonly string[];
}

/** Every table that holds a part of a project, parents first. */
export const PROJECT_TABLES: readonly ProjectTable[] = [
  {
    name: 'projects',
    projectIdColumn: 'id',
    pathColumns: ['light_thumbnail_path', 'dark_thumbnail_path'],
  },
  { name: 'source_images', projectIdColumn: 'project_id', pathColumns: ['path'] },
  { name: 'vector_settings', projectIdColumn: 'project_id', pathColumns: [] },
  { name: 'vector_paths', projectIdColumn: 'project_id', pathColumns: [] },
  { name: 'meshes', projectIdColumn: 'project_id', pathColumns: ['file_path'] },
  { name: 'parametric_models', projectIdColumn: 'project_id', pathColumns: [] },
  { name: 'print_estimates', projectIdColumn: 'project_id', pathColumns: [] },
];

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}
