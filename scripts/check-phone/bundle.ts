export interface Bundle {
  /** Paths from the repository's root. */
  readonly modules: readonly string[];
  readonly bytecodeBytes: number;
}

const MAX_BYTECODE_BYTES = 6_000_000;
const SHIPPED =
  /^(src\/|node_modules\/|(index\.js|App\.tsx|app\.json|package\.json)$)/;

export function megabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

export function bundleFaults({ modules, bytecodeBytes }: Bundle): string[] {
  const faults = modules
    .filter(path => !SHIPPED.test(path))
    .map(path => `The bundle holds ${path}, which must not ship`);
  if (!modules.includes('index.js')) {
    faults.push('The source map does not list index.js, so it proves nothing');
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    faults.push(`The bytecode passes ${megabytes(MAX_BYTECODE_BYTES)}`);
  }
  return faults;
}
