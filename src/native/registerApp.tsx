import { AppRegistry } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { App } from '../../App';
import { name as appName } from '../../app.json';

/** Registers the root component that MainActivity and AppDelegate start. */
export function registerApp(services: AppServices): void {
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appName, () => Root);
}
