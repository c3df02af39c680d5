import type { ComponentProps, ReactNode } from 'react';

import { NumericEntry } from '../../ui/components/NumericEntry';
import { ToolPanel } from '../../ui/components/ToolPanel';

/** A value to type. While it is open, the panel shows nothing else. */
export type EntryRequest = Omit<ComponentProps<typeof NumericEntry>, 'onCancel'>;

interface EditorPanelProps extends ComponentProps<typeof ToolPanel> {
  readonly entry: EntryRequest | null;
  readonly onCloseEntry: () => void;
}

/** An editor's tool panel, which gives way to the field that is being typed into. */
export function EditorPanel({ entry, onCloseEntry, ...panelProps }: EditorPanelProps): ReactNode {
  if (entry === null) {
    return <ToolPanel {...panelProps} />;
  }
  return (
    <ToolPanel onInsetsChange={panelProps.onInsetsChange}>
      <NumericEntry
        // A tap on the canvas can replace the open entry, whose text must not carry over.
        key={[entry.label, entry.value].join()}
        {...entry}
        onApply={(value) => {
          entry.onApply(value);
          onCloseEntry();
        }}
        onCancel={onCloseEntry}
      />
    </ToolPanel>
  );
}
