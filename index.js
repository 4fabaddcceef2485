import {AppRegistry} from 'react-native';
import app from './app.json';
import {App} from './js/App.js';

AppRegistry.registerComponent(app.name, () => App);
