import { useLingui } from '@lingui/react/macro';

import { usePlatform } from '../../platform/PlatformContext';
import { useToast } from '../../ui/components/ToastProvider';
import { usePhotoImport } from './usePhotoImport';

/** The true thickness of the gasket in the sample photo. */
const SAMPLE_THICKNESS_MM = 0.8;

export interface SampleProject {
  readonly projectId: string;
  readonly thicknessMm: number;
}

/** Creates a project from the bundled photo. A failure is shown as a toast. */
export function useSampleProject(onCreated: (sample: SampleProject) => void): {
  readonly openSample: () => void;
  readonly isLoading: boolean;
} {
  const { t } = useLingui();
  const { photoLibrary } = usePlatform();
  const showToast = useToast();
  const { state, startImport } = usePhotoImport({
    target: {
      projectType: 'vector',
      viewLabel: 'single',
      formatProjectName: (ordinal) =>
        ordinal === 1 ? t`Sample gasket` : t`Sample gasket ${ordinal}`,
    },
    onImported: (projectId) => onCreated({ projectId, thicknessMm: SAMPLE_THICKNESS_MM }),
    onFailure: ({ title }) => showToast({ message: t(title), tone: 'error' }),
  });

  return {
    openSample: () => startImport('file', () => photoLibrary.loadSamplePhoto()),
    isLoading: state.status === 'loading' || state.status === 'importing',
  };
}
