/** Metro resolves an imported asset to its numeric module ID. */
declare module '*.ttf' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.db' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
