import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setClaimed(claimed: boolean): void;
}

export default TurboModuleRegistry.get<Spec>('ScreenEdgesAndroid');
