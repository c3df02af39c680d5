import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { RouterSettings } from '../../../core/vector/vectorDocument';
import { Button } from '../../../ui/components/Button';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { CollapseNotice } from './CollapseNotice';
import { LaserControls } from './LaserControls';
import { PanelHeading } from './PanelHeading';
import type { PanelProps } from './panelProps';
import { RouterControls } from './RouterControls';

const DEFAULT_ROUTER: RouterSettings = { bitDiameterMm: 3.175, hasDogbones: false };

/** The most important fault of the cut, if it has one. */
function CutNotice({ editor, vectorDocument: { router } }: PanelProps): ReactNode {
  const { t } = useLingui();
  const { cut } = editor;

  if (cut.hasFailed) {
    return (
      <InlineNotice
        tone="error"
        message={t`The cut path couldn’t be updated.`}
        action={{ label: t`Try again`, onPress: cut.retryCut }}
      />
    );
  }
  if (cut.collapsedPathIds.size > 0) {
    return <CollapseNotice editor={editor} />;
  }
  const message = router
    ? t`This bit can’t reach the marked edges.`
    : t`The marked edges are closer together than the kerf.`;
  return cut.unreachableEdges.length > 0 && <InlineNotice tone="warning" message={message} />;
}

export function KerfPanel(props: PanelProps): ReactNode {
  const { editor, vectorDocument, onCalibrate } = props;
  const { t } = useLingui();
  const { router } = vectorDocument;

  if (editor.unit === 'px') {
    return (
      <>
        <PanelHeading
          title={t`Kerf needs a scale`}
          detail={t`Calibrate the photo to offset the cut by a real width.`}
        />
        <Button label={t`Calibrate`} onPress={onCalibrate} />
      </>
    );
  }

  return (
    <>
      <CutNotice {...props} />
      {router ? <RouterControls {...props} router={router} /> : <LaserControls {...props} />}
      <SegmentedControl
        accessibilityLabel={t`Cutting tool`}
        segments={[
          { value: 'laser', label: t`Laser or blade` },
          { value: 'router', label: t`Router` },
        ]}
        value={router ? 'router' : 'laser'}
        onChange={(machine) =>
          editor.editDocument((current) => ({
            ...current,
            router: machine === 'router' ? DEFAULT_ROUTER : null,
          }))
        }
      />
    </>
  );
}
