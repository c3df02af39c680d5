import { createRequiredContext } from '../../platform/createRequiredContext';
import type { EngineClient } from './EngineClient';

export const [EngineContext, useEngine] = createRequiredContext<EngineClient>('EngineContext');
