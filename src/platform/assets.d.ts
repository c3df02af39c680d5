/** Metro turns an asset import into a reference that `Asset.fromModule` resolves. */
declare module '*.jpg' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.html' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.txt' {
  const assetModule: number;
  export default assetModule;
}
