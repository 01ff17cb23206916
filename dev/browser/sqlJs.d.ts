declare module '*.wasm' {
  const moduleId: number;
  export default moduleId;
}

/** The package's main entry requires Node modules, which would break the phone bundle. */
declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}
