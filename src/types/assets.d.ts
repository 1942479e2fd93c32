declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.woff2' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare namespace NodeJS {
  interface Require {
    /** Metro bundles every matching file of a folder. */
    context(folder: string, deep: boolean, names: RegExp): <Module>(name: string) => Module;
  }
}
