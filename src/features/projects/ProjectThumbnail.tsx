import { Image } from 'expo-image';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { Icon } from '../../ui/components/Icon';
import { useTheme } from '../../ui/theme';
import type { ProjectEntry } from './useProjectList';

/** The picture inside a `ThumbnailFrame`. An icon stands in when the project has none. */
export function ProjectThumbnail({ project }: { readonly project: ProjectEntry }): ReactNode {
  const { scheme } = useTheme();
  const { files } = usePlatform();
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);
  const path = project.type === 'damaged' ? undefined : project.thumbnailPaths?.[scheme];

  if (path === undefined || path === unreadablePath) {
    return (
      <Icon
        icon={project.type === 'damaged' ? FileWarning : ScanLine}
        color="borderStrong"
        size={32}
        strokeWidth={1.25}
      />
    );
  }
  return (
    <Image
      source={{ uri: files.getUri(path) }}
      recyclingKey={project.id}
      // A disk cache would keep a copy of the design after its project is deleted.
      cachePolicy="memory"
      contentFit="contain"
      accessibilityLabel=""
      onError={() => setUnreadablePath(path)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
