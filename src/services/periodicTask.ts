export type PeriodicTask = {
  /**
   * Asks the system to call `runTask` from time to time while the app is closed. Must be called while the bundle
   * loads, because the system starts the app with no React tree.
   */
  start(runTask: () => Promise<void>): Promise<void>
}
