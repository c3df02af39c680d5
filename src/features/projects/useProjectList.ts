import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DamagedProject, Project } from '../../storage/ProjectRepository';
import { useStorage } from '../../storage/StorageContext';

export type ProjectEntry = Project | DamagedProject;

const QUERY_KEY = ['projects'];

/** Returns the stored projects. Saves reload the list only while `isVisible`, and when it becomes so. */
export function useProjectList(isVisible: boolean): UseQueryResult<ProjectEntry[]> {
  const { projects, writer } = useStorage();
  const queryClient = useQueryClient();

  useEffect(
    () => writer.addListener(() => void queryClient.invalidateQueries({ queryKey: QUERY_KEY })),
    [queryClient, writer],
  );

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => projects.listProjects(),
    enabled: isVisible,
  });
}
