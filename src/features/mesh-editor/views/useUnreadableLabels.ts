import { useQuery } from '@tanstack/react-query';

import type { CapturedView } from '../../../core/mesh/meshDesign';
import type { ViewLabel, ViewStatuses } from '../../../core/mesh/views';
import { usePlatform } from '../../../platform/PlatformContext';

/**
 * Returns the labels of the `views` whose photo is missing, or unreadable by `statuses`. A stored
 * solid opens without a rebuild, so the engine alone would not notice a file that was lost since.
 */
export function useUnreadableLabels(
  views: readonly CapturedView[],
  statuses: Partial<ViewStatuses> | null,
): ViewLabel[] {
  const { files } = usePlatform();
  const paths = views.map(({ photo }) => photo.path);
  const { data: byteCounts } = useQuery({
    queryKey: ['photo-byte-counts', paths],
    queryFn: () => Promise.all(paths.map((path) => files.getByteCount(path))),
  });

  return views
    .filter(({ label }, index) => {
      const status = statuses?.[label];
      const isUnreadable = status?.kind === 'retake' && status.reason === 'photoUnreadable';
      return isUnreadable || byteCounts?.[index] === null;
    })
    .map(({ label }) => label);
}
