// Metro turns each of these files into a reference that expo-asset resolves.
declare module "*.wasm" {
  const asset: number;
  export default asset;
}
declare module "*.html" {
  const asset: number;
  export default asset;
}
