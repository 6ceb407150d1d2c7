// Metro turns an imported font into an asset reference, and adds an imported style sheet to the page.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
declare module '*.otf' {
  const asset: number;
  export default asset;
}
declare module '*.woff2' {
  const asset: string;
  export default asset;
}
declare module '*.css';
