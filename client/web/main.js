import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {App} from '../src/App';

// Otherwise covered tabs stay in the page, where the keyboard reaches them.
enableScreens();

createRoot(document.getElementById('root')).render(<App />);
