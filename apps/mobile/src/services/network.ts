export interface NetworkService {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Reports the present state soon, then every change. Gives the way to stop. */
  watchOnline(listener: (online: boolean) => void): () => void;
}
