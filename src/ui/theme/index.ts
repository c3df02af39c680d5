export * from './metrics';
export * from './motion';
export * from './ThemeProvider';
export type { Theme } from './themes';
export * from './typography';
export * from './useLayout';
export * from './useTextStyle';
