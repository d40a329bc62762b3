export {renderApp} from './renderApp';
