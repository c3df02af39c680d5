declare module '@jscadui/3mf-export' {
  export interface Mesh3mf {
    id: string;
    name: string;
    vertices: Float32Array;
    indices: Uint32Array;
  }

  /** The library writes these strings without XML escaping. */
  export interface Header3mf {
    unit: 'millimeter' | 'inch';
    title: string;
    application: string;
  }

  export function to3dmodelSimple(meshes: Mesh3mf[], header: Header3mf, precision: number): string;

  export const fileForContentTypes: { name: string; content: string };

  export class FileForRelThumbnail {
    readonly name: string;
    readonly content: string;
    add3dModel(path: string): void;
  }
}
