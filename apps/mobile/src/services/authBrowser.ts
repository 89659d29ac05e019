export interface AuthBrowser {
  /** The address at which a provider's page hands back to this app. */
  redirectUri: string;
  /** Gives the address that was handed back, or null if the user closed the page. */
  open(url: string): Promise<string | null>;
}
