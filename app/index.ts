import './src/utils/zod-config';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
