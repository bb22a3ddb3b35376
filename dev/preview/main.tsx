import './bootPhone';
import { App } from '../../apps/mobile/src/App';
import { installPlatform } from '../../apps/mobile/src/platform';
import { renderRoot } from './renderRoot';
import { createStandIns } from './standIns';

installPlatform(createStandIns());
renderRoot('root', <App />);
