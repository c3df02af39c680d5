import type { PanelProps } from '../../panels/panelProps';

/** The props of the panel of the open `tool`. */
export interface ToolPanelProps<Tool> extends PanelProps {
  readonly tool: Tool;
}
