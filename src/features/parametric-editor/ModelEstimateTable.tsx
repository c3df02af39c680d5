import type { ReactNode } from 'react';

import type { PrintSettings } from '../../core/print/printSettings';
import { PrintEstimateTable } from '../print-estimate';
import { useModelPreview } from './EditorContext';

export function ModelEstimateTable({ settings }: { readonly settings: PrintSettings }): ReactNode {
  const { solid, error } = useModelPreview();
  // After a failed rebuild, the solid has earlier dimensions.
  const geometry = solid && error === null ? solid.printGeometry : null;
  return <PrintEstimateTable geometry={geometry} settings={settings} />;
}
