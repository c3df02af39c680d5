import type { ArchiveApi } from './archiveApi';
import type { CutOutApi } from './cutOutApi';
import type { ExportApi } from './exportApi';
import type { MeshCheckApi, MultiViewApi } from './meshApi';
import type { PhotoApi } from './photoApi';
import type { ReferenceApi } from './referenceApi';
import type { SolidApi } from './solidApi';
import type { TraceApi } from './traceApi';
import type { VectorApi } from './vectorApi';

/** Every engine method takes one JSON request and gives one JSON result. Any call can be repeated. */
export interface EngineApi
  extends
    ArchiveApi,
    CutOutApi,
    ExportApi,
    MeshCheckApi,
    MultiViewApi,
    PhotoApi,
    ReferenceApi,
    SolidApi,
    TraceApi,
    VectorApi {}

export type EngineMethod = keyof EngineApi;
export type EngineRequest<Method extends EngineMethod> = Parameters<EngineApi[Method]>[0];
export type EngineResult<Method extends EngineMethod> = ReturnType<EngineApi[Method]>;
