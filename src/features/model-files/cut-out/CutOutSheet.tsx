import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { NO_REFERENCE, type Photo, type Reference } from '../../../core/calibration/calibration';
import type { PartGuide } from '../../../core/vector/partGuide';
import { BottomSheet } from '../../../ui/components/BottomSheet';
import { Button } from '../../../ui/components/Button';
import { ButtonRow } from '../../../ui/components/ButtonRow';
import { Text } from '../../../ui/components/Text';
import { CutOutStatus } from './CutOutStatus';
import { GuidePhoto } from './GuidePhoto';
import { useCutOut } from './useCutOut';

interface CutOutSheetProps {
  readonly isOpen: boolean;
  readonly photo: Photo;
  readonly reference: Reference | null;
  readonly guide: PartGuide | undefined;
  /** Receives the new guide, or undefined when the user removes it. */
  readonly onChange: (guide: PartGuide | undefined) => void;
  readonly onClose: () => void;
}

/** Smart cut-out for a photo that has no canvas of its own, such as a view of a mesh. */
export function CutOutSheet(props: CutOutSheetProps): ReactNode {
  const { t } = useLingui();

  return (
    <BottomSheet isOpen={props.isOpen} title={t`Smart cut-out`} onClose={props.onClose}>
      <CutOutSheetContent {...props} />
    </BottomSheet>
  );
}

function CutOutSheetContent({
  photo,
  reference,
  guide,
  onChange,
  onClose,
}: CutOutSheetProps): ReactNode {
  const { t } = useLingui();
  const cutOut = useCutOut({ photo, reference: reference ?? NO_REFERENCE, onFound: onChange });
  const isWaiting = cutOut.modelFile.status.state === 'ready' && cutOut.state.kind === 'idle';

  return (
    <>
      <GuidePhoto photo={photo} guide={guide} onTap={cutOut.findPartAt} />
      <CutOutStatus cutOut={cutOut} />
      {isWaiting && (
        <Text color="textSecondary" align="center">
          {guide
            ? t`This outline is rough. The exact edges and holes come from the photo.`
            : t`Tap the part to separate it from the background.`}
        </Text>
      )}
      {guide && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t`Remove cut-out`}
            style={{ flex: 1 }}
            onPress={() => onChange(undefined)}
          />
          <Button label={t`Done`} style={{ flex: 1 }} onPress={onClose} />
        </ButtonRow>
      )}
    </>
  );
}
