import { registerRootComponent } from 'expo';
import App from './App';
import './src/services/attendance/backgroundTask';

registerRootComponent(App);
