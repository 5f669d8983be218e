declare module '*.ttf' {
  /** Metro's asset identifier. */
  const assetId: number;
  export default assetId;
}
