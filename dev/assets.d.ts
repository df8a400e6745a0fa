declare module '*.wasm' {
  const asset: string;
  export default asset;
}

declare module '*.jpg' {
  const asset: number;
  export default asset;
}
