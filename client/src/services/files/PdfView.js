import {WebView} from 'react-native-webview';

export const PdfView = ({file}) => (
  <WebView source={{uri: file.url}} originWhitelist={['file://*']} />
);
