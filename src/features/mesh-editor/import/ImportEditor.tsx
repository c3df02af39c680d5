import { useLingui } from '@lingui/react/macro';
import FileBox from 'lucide-react-native/icons/file-box';
import type { ReactNode } from 'react';

import { getBoundsSize3 } from '../../../core/geometry/vector3';
import type { ImportedFile } from '../../../core/mesh/meshDesign';
import type { LengthUnit } from '../../../core/units';
import { Button } from '../../../ui/components/Button';
import { NumericField } from '../../../ui/components/NumericField';
import { NumericFieldRow } from '../../../ui/components/NumericFieldRow';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { StlFailureNotice, StlImportProgress, useStlImport } from '../../capture';
import { describeLength, SIZE_FIELDS } from '../lengthFields';
import { MeshWorkspace } from '../MeshWorkspace';
import { PanelTitle } from '../PanelTitle';
import { ToolbarButton } from '../ToolbarButton';
import type { MeshSession } from '../useMeshSession';

interface ImportEditorProps {
  readonly session: MeshSession;
  readonly file: ImportedFile;
}

/** The editor of a project that started from an STL file. */
export function ImportEditor({ session, file }: ImportEditorProps): ReactNode {
  const { t } = useLingui();
  const { project, design, preview, editDesign } = session;
  const stlImport = useStlImport(project.id, (importedFile) => {
    session.retainFiles({ ...design, importedFile });
    editDesign((current) => ({ ...current, importedFile }));
  });
  const isImporting = stlImport.state.status === 'importing';
  const isUnreadable = preview.error !== null && preview.solid === null;

  const rows = isImporting ? (
    <StlImportProgress stlImport={stlImport} />
  ) : (
    <>
      <StlFailureNotice stlImport={stlImport} />
      {isUnreadable ? (
        <Button icon={FileBox} label={t`Replace file`} onPress={stlImport.startImport} />
      ) : (
        <FileUnitPanel session={session} file={file} />
      )}
    </>
  );
  const toolbarAction = !isImporting && !isUnreadable && (
    <ToolbarButton icon={FileBox} label={t`Replace file`} onPress={stlImport.startImport} />
  );

  return (
    <MeshWorkspace
      session={session}
      origin={t`imported STL`}
      modeTabs={[{ tab: 'size', rows, toolbarAction }]}
      isBuilding={isImporting}
    />
  );
}

function FileUnitPanel({ session, file }: ImportEditorProps): ReactNode {
  const { t } = useLingui();
  const { preview, unit, editDesign } = session;
  const size = preview.solid && getBoundsSize3(preview.solid.metrics.bounds);

  return (
    <>
      <PanelTitle
        title={t`Does this size look right?`}
        detail={t`STL has no unit. Choose the one it was drawn in.`}
      />
      <SegmentedControl<LengthUnit>
        accessibilityLabel={t`Unit of the file`}
        segments={[
          { value: 'mm', label: t`Millimetres` },
          { value: 'in', label: t`Inches` },
        ]}
        value={file.unit}
        onChange={(fileUnit) =>
          editDesign((current) => ({ ...current, importedFile: { ...file, unit: fileUnit } }))
        }
      />
      <NumericFieldRow>
        {SIZE_FIELDS.map(({ name, label }, axis) => (
          <NumericField key={name} label={t(label)} {...describeLength(size && size[axis], unit)} />
        ))}
      </NumericFieldRow>
    </>
  );
}
