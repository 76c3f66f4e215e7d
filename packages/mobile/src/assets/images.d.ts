// Metro resolves an imported image to an asset id.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
