export { buildServer as setup } from './serverProcess';
