import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { FieldMessage } from '../../../ui/components/FieldMessage';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import type { MeshSession } from '../useMeshSession';
import type { SizeField } from './useSizeFields';

interface SizeSourceNoteProps {
  readonly session: MeshSession;
  readonly sizeFields: readonly SizeField[];
}

/** Says where the sizes come from. A measured length typed as pixels would distort the part. */
export function SizeSourceNote({ session, sizeFields }: SizeSourceNoteProps): ReactNode {
  const { t } = useLingui();

  if (sizeFields.some(({ unit }) => unit === 'px')) {
    return (
      <InlineNotice
        tone="warning"
        message={t`These sizes are pixels until you set the scale.`}
        action={{ label: t`Calibrate`, onPress: session.navigation.onCalibrate }}
      />
    );
  }
  return (
    <FieldMessage
      isError={false}
      message={
        sizeFields.some(({ isTyped }) => isTyped)
          ? t`Highlighted sizes are yours. The rest come from the photos.`
          : t`These sizes come from the photos. Tap one to type what you measured.`
      }
    />
  );
}
