declare module '*.pmtiles' {
  const assetId: number;
  export default assetId;
}
