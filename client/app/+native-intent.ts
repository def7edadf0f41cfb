export { resolveAppLink as redirectSystemPath } from '../src/navigation/appLinks';
