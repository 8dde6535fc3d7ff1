import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** False when the system refuses, as it does during a call. */
  claim(recording: boolean): Promise<boolean>;
  abandon(): Promise<void>;
  /** Milliseconds, or 0 for a file that does not play. */
  measure(path: string): Promise<number>;
  readonly onInterrupted: CodegenTypes.EventEmitter<void>;
  /** The app is out of sight, and not merely behind a dialog. */
  readonly onHidden: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioSession');
