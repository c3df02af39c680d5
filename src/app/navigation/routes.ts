import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ViewLabel } from '../../core/mesh/views';

/** `home` continues to a new editor; `editor` returns to the open one. */
type MeshOrigin = 'home' | 'editor';

export type RouteParameters = {
  Home: undefined;
  Settings: undefined;
  Licences: undefined;
  Backup: undefined;
  ModelFiles: undefined;
  Paywall: undefined;
  /** With `projectId`, the photo replaces that project's. */
  Capture: { projectId: string } | undefined;
  /** `capture` and `home` continue to a new editor; `editor` returns to the open one. */
  Calibration: { projectId: string; origin: 'capture' | 'home' | 'editor'; thicknessMm?: number };
  VectorEditor: { projectId: string };
  Export: { projectId: string };
  /** Without `projectId`, the first photo or an STL file starts a new project. */
  MeshCapture: { projectId?: string; viewLabel?: ViewLabel; origin: MeshOrigin };
  MeshCalibration: { projectId: string; origin: MeshOrigin };
  MeshEditor: { projectId: string };
  MeshExport: { projectId: string };
  /** Without `projectId`, the editor starts a new project. */
  ParametricEditor: { projectId: string } | undefined;
  ParametricExport: { projectId: string };
};

export type RouteProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;
