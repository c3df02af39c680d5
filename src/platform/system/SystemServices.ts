export interface SystemServices {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLocales(): readonly string[];
  /** The splash screen stays until this is called. A second call does nothing. */
  hideSplashScreen(): void;
}
