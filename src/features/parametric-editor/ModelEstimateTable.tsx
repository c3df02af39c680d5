import type { ReactNode } from 'react';

import type { PrintSettings } from '../../core/print/printSettings';
import { PrintEstimateTable } from '../print-estimate';
import { useModelPreview } from './EditorContext';

export function ModelEstimateTable({ settings }: { readonly settings: PrintSettings }): ReactNode {
  const { solid } = useModelPreview();
  return <PrintEstimateTable geometry={solid?.printGeometry ?? null} settings={settings} />;
}
