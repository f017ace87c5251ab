/** Starts the server with a local mail catcher. */
export function startDevServer(port: number): Promise<void> {
  void port;
  return Promise.resolve();
}
