export interface ImageService {
  /** Renders the mounted view in `viewRef` to a PNG, and returns its URI. */
  capture(viewRef: { current: unknown }): Promise<string>;
  /** Opens the share sheet with a URI from `capture`. */
  share(uri: string): Promise<void>;
}
