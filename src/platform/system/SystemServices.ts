import type { ColorScheme } from '../../core/rendering/colors';

export interface SystemServices {
  /** Opens `url` in the browser, or in the app that handles it. */
  openUrl(url: string): Promise<void>;
  /** Sets the scheme of the keyboard, pickers and other native views. Null follows the system. */
  setColorScheme(scheme: ColorScheme | null): void;
  getAppVersion(): string | undefined;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLocales(): readonly string[];
  /** The splash screen stays until this is called. A second call does nothing. */
  hideSplashScreen(): void;
}
