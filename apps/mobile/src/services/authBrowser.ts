export interface AuthBrowser {
  /** The address at which a provider's page hands back to this app. */
  redirectUri: string;
  /** Gives the address that was handed back, or null if the user closed the page. */
  open(url: string): Promise<string | null>;
  /**
   * Reports each link to `redirectUri`, including one that launched the app. Android delivers the
   * result this way if the app was foregrounded or killed during `open`. Returns an unsubscriber.
   */
  watchRedirects(listener: (url: string) => void): () => void;
}
